import {
  PLAN_LIMITS,
  RECORD_KINDS,
  decideWrite,
  decodeTrack,
  routeFigures,
  stampOf,
  type EntryKind,
  type EntryRows,
  type EntryWrite,
  type Holdings,
  type Stamp,
  type StampedChange,
  type Write,
} from '@odomark/core';
import { found, membersOf, planOf, rowOf, rowsOf, summaryOf } from './lookups';
import { shareRoute } from './protection';
import { standingOn } from './standings';
import type { Call, State, StoredEntry } from './state';

export interface WriteRequest {
  params: { id: string };
  body?: { updatedAt: string; polyline?: string };
}

/** A change that the server makes itself, which takes no part in last write wins. */
export function amend<Kind extends EntryKind>(
  state: State,
  kind: Kind,
  id: string,
  fields: Partial<EntryRows[Kind]>,
): void {
  const entry = found(state.entries[kind].get(id));
  entry.row = { ...found(entry.row), ...fields };
  entry.revision = ++state.revision;
}

export function stampFor({ deviceId, sequence }: Call, updatedAt: string | undefined): Stamp {
  return stampOf({ updatedAt, device: deviceId, sequence }, Date.now());
}

export function clearVehicle(state: State, vehicleId: string): void {
  for (const kind of RECORD_KINDS)
    for (const { id } of rowsOf(state, kind, vehicleId)) state.entries[kind].delete(id);
  for (const { id } of membersOf(state, vehicleId)) state.members.delete(id);
  for (const route of rowsOf(state, 'routes'))
    if (route.vehicleId === vehicleId) amend(state, 'routes', route.id, { vehicleId: null });
}

function holdingsOf(call: Call): Holdings {
  const { state, userId } = call;
  return {
    writer: summaryOf(state, userId),
    hasRoomForVehicle: rowsOf(state, 'vehicles', userId).length < PLAN_LIMITS[planOf(state, userId)].vehicles,
    rowOf: (kind, id) => rowOf(state, kind, id),
    stampsOf: (kind, id) => state.entries[kind].get(id)?.stamps,
    deletedFrom: (kind, id) => (rowOf(state, kind, id) ? undefined : state.entries[kind].get(id)?.parentId),
    standingOn: (kind, id) => standingOn(call, kind, id),
  };
}

function store(
  { state, userId }: Call,
  { kind, id, row, stamps }: StampedChange,
  polyline: string | undefined,
): void {
  const entries: Map<string, StoredEntry<EntryKind>> = state.entries[kind];
  const parentId = entries.get(id)?.parentId ?? (row && 'createdBy' in row ? row.vehicleId : userId);
  entries.set(id, { row, parentId, stamps, revision: ++state.revision });
  if (kind === 'vehicles' && !row) clearVehicle(state, id);
  if (kind === 'routes' && !row) state.tracks.delete(id);
  if (kind === 'routes' && row) shareRoute(state, row, found(state.tracks.get(id)?.polyline ?? polyline));
}

/** Gives the fields in which the write lost. */
export function writeEntry(
  kind: EntryKind,
  method: Write['method'],
  { params, body }: WriteRequest,
  call: Call,
): string[] {
  const { updatedAt, polyline, ...sent } = body ?? {};
  const fields = body && { ...sent, ...(polyline !== undefined && routeFigures(decodeTrack(polyline))) };
  const write = { kind, id: params.id, method, fields } as EntryWrite;
  const { changes, lostFields } = decideWrite(write, stampFor(call, updatedAt), holdingsOf(call), Date.now());
  for (const change of changes) store(call, change, polyline);
  return lostFields;
}
