import { Refusal, type Language, type ServerConfig } from '@odomark/core';
import { create } from 'zustand';
import { ApiError } from '../api/apiError';
import type { Engine } from '../sync/engine';
import { STARTING, type SessionState, type Sessions } from '../sync/session/sessions';

export interface LiveState extends SessionState {
  sessions: Sessions | null;
  language: Language;
  config: ServerConfig | null;
  pulls: number;
}

export const NONE: readonly never[] = [];

/** Joins React to whichever engine is signed in. The other stores select from it; screens use those. */
export const useLive = create<LiveState>(() => ({
  ...STARTING,
  sessions: null,
  language: 'en',
  config: null,
  pulls: 0,
}));

function followEngine({ view, exchange, queue, photoFiles, connection }: Engine): void {
  exchange.store.subscribe((state, before) =>
    useLive.setState(({ pulls }) => ({ pulls: pulls + state.pulls - before.pulls })),
  );
  // An empty change is enough to make every hook select again.
  for (const { store } of [view, queue, photoFiles, connection]) store.subscribe(() => useLive.setState({}));
}

export function follow(sessions: Sessions): void {
  useLive.setState({ ...STARTING, sessions });
  sessions.store.subscribe((state, before) => {
    if (state.engine && state.engine !== before.engine) followEngine(state.engine);
    useLive.setState(state);
  });
}

/** `select` must give the same value for as long as nothing changes. */
export function useEngine<Value>(select: (engine: Engine) => Value, signedOut: Value): Value {
  return useLive(({ engine }) => (engine ? select(engine) : signedOut));
}

async function inUsersLanguage<Subject, Result>(
  subject: Subject | null,
  action: (subject: Subject) => Promise<Result>,
): Promise<Result> {
  try {
    if (!subject) throw new Refusal('unauthorized');
    return await action(subject);
  } catch (error) {
    throw error instanceof Refusal ? ApiError.from(error, useLive.getState().language) : error;
  }
}

export function withEngine<Result>(action: (engine: Engine) => Promise<Result>): Promise<Result> {
  return inUsersLanguage(useLive.getState().engine, action);
}

export function withSessions<Result>(action: (sessions: Sessions) => Promise<Result>): Promise<Result> {
  return inUsersLanguage(useLive.getState().sessions, action);
}
