import { get, set } from 'idb-keyval';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import type { DevBackend } from '../app/devBackend';
import { Choice, Section } from '../panel/controls';
import { FAULTS, createMemoryApi, type Fault, type MemoryServer } from './memoryApi';
import { createMemoryTools } from './memoryTools';
import { emptyState, type State } from './state';

const STORAGE_KEY = 'memory-server';

const useFault = create<{ fault: Fault }>(() => ({ fault: 'none' }));

function FaultSection(): ReactElement {
  return (
    <Section title="In-memory server">
      <Choice
        label="Forced failure"
        options={FAULTS}
        value={useFault().fault}
        onChange={(fault) => useFault.setState({ fault })}
      />
    </Section>
  );
}

/** The in-memory server of a browser tab. The browser keeps its state, so that a reload stays signed in. */
export function createMemoryBackend(): DevBackend {
  const state = emptyState();
  const loaded = get<State>(STORAGE_KEY).then((kept) => Object.assign(state, kept));
  const server: MemoryServer = {
    state,
    fault: () => useFault.getState().fault,
    async run(work) {
      await loaded;
      const result = work();
      await set(STORAGE_KEY, state);
      return result;
    },
  };
  return { api: createMemoryApi(server), tools: createMemoryTools(server), Section: FaultSection };
}
