import {
  Refusal,
  type EntryFields,
  type EntryKind,
  type EntryRows,
  type RecordKind,
  type Route,
  type RouteFields,
  type Segment,
} from '@odomark/core';
import { useEffect } from 'react';
import type { SaveOptions } from '../sync/actions/drafts';
import * as actions from '../sync/actions/entries';
import type { Progress } from '../sync/queue/queue';
import type { ListedKind } from '../sync/storage/cache';
import { NONE, useEngine, withEngine } from './live';

export type { NewEntry } from '../sync/actions/entries';

function useReadFromDisk(kind: ListedKind): void {
  const view = useEngine((engine) => engine.view, null);
  useEffect(() => void view?.load([kind]), [view, kind]);
}

function useList<Kind extends ListedKind>(kind: Kind, vehicleId?: string): readonly EntryRows[Kind][] {
  useReadFromDisk(kind);
  return useEngine(({ view }) => (view.isLoaded(kind) ? view.list(kind, vehicleId) : NONE), NONE);
}

/** False while the rows are on their way, from the disk or with an account's first pull. */
export function useLoaded(kind: ListedKind): boolean {
  useReadFromDisk(kind);
  return useEngine(
    ({ view, cache, exchange }) =>
      view.isLoaded(kind) && (cache.pulled || exchange.store.getState().interrupted),
    false,
  );
}

export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  vehicleId: string,
): readonly EntryRows[Kind][] {
  return useList(kind, vehicleId);
}

export function useAllRecords<Kind extends RecordKind>(kind: Kind): readonly EntryRows[Kind][] {
  return useList(kind);
}

export function useRoutes(): readonly Route[] {
  return useList('routes');
}

export function useEntry<Kind extends ListedKind>(
  kind: Kind,
  id: string | undefined,
): EntryRows[Kind] | undefined {
  useReadFromDisk(kind);
  return useEngine(({ view }) => (id === undefined ? undefined : view.row(kind, id)), undefined);
}

export function usePending(id: string): boolean {
  return useEngine(({ queue, view }) => {
    // One write stands for both a service and its linked expense.
    const linkedId = view.row('expenses', id)?.maintenanceId ?? view.row('maintenance', id)?.expenseId;
    return queue.index.isPending(id) || (!!linkedId && queue.index.isPending(linkedId));
  }, false);
}

/** Rejects where the phone lacks some of the rows and cannot get them: an export must not come out short. */
function loadList<Kind extends ListedKind>(
  kind: Kind,
  vehicleId?: string,
): Promise<readonly EntryRows[Kind][]> {
  return withEngine(async ({ view, cache, exchange }) => {
    await view.load([kind]);
    if (!cache.complete) await exchange.sync();
    if (!cache.complete) throw new Refusal('no_answer');
    return view.list(kind, vehicleId);
  });
}

export function loadRecords<Kind extends RecordKind>(
  kind: Kind,
  vehicleId?: string,
): Promise<readonly EntryRows[Kind][]> {
  return loadList(kind, vehicleId);
}

export function loadRoutes(): Promise<readonly Route[]> {
  return loadList('routes');
}

/** Creates the entry, or queues what changed. Resolves once that is on disk. */
export function saveEntry<Kind extends EntryKind>(
  kind: Kind,
  id: string,
  fields: Partial<EntryFields[Kind]>,
  options?: SaveOptions<EntryFields[Kind]>,
): Promise<void> {
  return withEngine((engine) => actions.saveEntry(engine, kind, id, fields, options));
}

export function saveRoute(
  id: string,
  fields: Partial<RouteFields>,
  segments: readonly Segment[],
): Promise<void> {
  return withEngine((engine) => actions.saveRoute(engine, id, fields, segments));
}

export function saveEntries(entries: readonly actions.NewEntry[], onProgress?: Progress): Promise<void> {
  return withEngine((engine) => actions.saveEntries(engine, entries, onProgress));
}

export function deleteEntry(kind: EntryKind, id: string): Promise<void> {
  return withEngine((engine) => actions.deleteEntry(engine, kind, id));
}
