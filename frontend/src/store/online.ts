import { Refusal, type EndpointInput, type EndpointName, type EndpointReply } from '@odomark/core';
import { useLive, withEngine, type LiveState } from './live';

export function request<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
): Promise<EndpointReply<Name>> {
  return withEngine(async (engine) => {
    const reply = await engine.connection.call(name, input);
    // A late reply must not reach whoever has signed in since.
    if (useLive.getState().engine !== engine) throw new Refusal('unauthorized');
    return reply;
  });
}

/** Sends what waits, then pulls. Never rejects: the sync status tells how it went. */
export async function syncNow(): Promise<void> {
  await useLive.getState().engine?.exchange.sync();
}

function when(happened: (state: LiveState, before: LiveState) => boolean, listener: () => void): () => void {
  // A listener may change the store, and zustand would then show the ones after it that change twice.
  let seen = useLive.getState();
  return useLive.subscribe(() => {
    const before = seen;
    seen = useLive.getState();
    if (happened(seen, before)) listener();
  });
}

export function onPull(listener: () => void): () => void {
  return when((state, before) => state.pulls !== before.pulls, listener);
}

export function onSignOut(listener: () => void): () => void {
  return when((state, before) => before.engine !== null && state.engine !== before.engine, listener);
}
