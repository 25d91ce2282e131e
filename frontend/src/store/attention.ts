import {
  isRecordKind,
  may,
  refusalMessage,
  servedStanding,
  type EntryFields,
  type EntryKind,
  type Language,
  type RefusalCode,
} from '@odomark/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { discardHeld, intendedFields, retryHeld } from '../sync/actions/attention';
import type { Engine } from '../sync/engine';
import { isEntryItem, parentOf, type Fields, type Hold } from '../sync/queue/item';
import type { Held } from '../sync/queue/queueIndex';
import type { View } from '../sync/view/view';
import { NONE, useEngine, useLive, withEngine } from './live';

export interface AttentionItem {
  id: string;
  subject: EntryKind | 'profile' | 'photo' | 'unreadable';
  action: 'create' | 'edit' | 'delete';
  /** `missing`: a restored server had lost it, and would not take it back. */
  cause: Hold['cause'];
  code: string;
  message: string;
  problems: Record<string, string>;
  entryId: string | null;
  vehicleId: string | null;
  /** The whole entry as the user meant it. */
  fields: Fields;
  /** The fields of an edit that were refused or lost. */
  changed: string[];
  photoUri: string | null;
  dependants: number;
  editable: boolean;
  at: string;
}

const ACTIONS = { PUT: 'create', PATCH: 'edit', DELETE: 'delete' } as const;

/** Whether saving a corrected form could help. */
function isEditable(view: View, { item, hold }: Held): boolean {
  if (!isEntryItem(item)) return item.kind === 'profile';
  if (item.method === 'DELETE' || hold.cause === 'damaged' || hold.code === 'deleted') return false;
  if (!isRecordKind(item.kind)) return true;
  const vehicle = view.row('vehicles', parentOf(item) ?? '');
  return vehicle !== undefined && may('writeRecords', servedStanding(vehicle, view.state.profile.id));
}

function describe({ view, photoFiles, clock }: Engine, held: Held, language: Language): AttentionItem {
  const { item, hold, dependants } = held;
  const fields = intendedFields(view, held);
  const vehicleId = item.kind === 'vehicles' ? item.entryId : fields.vehicleId;
  return {
    id: item.id,
    subject: item.kind === 'photos' ? 'photo' : item.kind,
    action: ACTIONS[item.method],
    cause: hold.cause,
    code: hold.code,
    message: hold.message ?? refusalMessage(hold.code as RefusalCode, language),
    problems: hold.problems ?? {},
    entryId: isEntryItem(item) ? item.entryId : null,
    vehicleId: typeof vehicleId === 'string' ? vehicleId : null,
    fields,
    changed: item.method === 'PATCH' ? Object.keys(item.body ?? {}) : [],
    photoUri: photoFiles.store.getState()[item.entryId] ?? null,
    dependants: dependants.length,
    editable: isEditable(view, held),
    at: item.updatedAt || clock.stampAfter(),
  };
}

export function useAttention(): readonly AttentionItem[] {
  const live = useLive();
  return useMemo(() => {
    const { engine, language } = live;
    return engine?.queue.store.getState().held.map((held) => describe(engine, held, language)) ?? NONE;
  }, [live]);
}

export function useAttentionCount(): number {
  return useEngine(({ queue }) => queue.index.held.size, 0);
}

/** What a form that corrects a held write starts from. */
export function useAttentionFields<Kind extends EntryKind>(
  kind: Kind,
  attentionId: string | undefined,
): EntryFields[Kind] | undefined {
  return useLive(
    useShallow(({ engine }) => {
      const held = engine?.queue.index.held.get(attentionId ?? '');
      return engine && held?.item.kind === kind
        ? (intendedFields(engine.view, held) as EntryFields[Kind])
        : undefined;
    }),
  );
}

export function retryAttention(id: string): Promise<void> {
  return withEngine((engine) => retryHeld(engine, id));
}

export function discardAttention(id: string): Promise<void> {
  return withEngine((engine) => discardHeld(engine, id));
}
