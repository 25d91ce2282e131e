import { may, requirePermission, vehicleEditAction, type Action, type Standing } from '../access';
import { Refusal } from '../messages';
import type { EntryKind, RecordKind, UserSummary } from '../model';
import type { EntryWrite, RowLookup } from './entryWrite';
import type { Stamps } from './merge';

/** What a server holds, as far as one user's write needs it. */
export interface Holdings {
  writer: UserSummary;
  hasRoomForVehicle: boolean;
  rowOf: RowLookup;
  stampsOf(kind: EntryKind, id: string): Stamps | undefined;
  /** For a deleted entry: the user whose vehicle or route it was, or the vehicle whose record it was. */
  deletedFrom(kind: EntryKind, id: string): string | undefined;
  /** The writer's standing toward a vehicle or route that exists. */
  standingOn(kind: 'vehicles' | 'routes', id: string): Standing | undefined;
}

/** Only the user who could have deleted a thing is told that it once existed. */
export function requireStanding(kind: 'vehicles' | 'routes', id: string, holdings: Holdings): Standing {
  const standing = holdings.standingOn(kind, id);
  if (standing) return standing;
  throw new Refusal(holdings.deletedFrom(kind, id) === holdings.writer.id ? 'deleted' : 'not_found');
}

function actionOf(write: EntryWrite<'vehicles' | 'routes'>, { visibility }: Standing): Action {
  if (!write.fields) return 'delete';
  return write.kind === 'vehicles' ? vehicleEditAction(visibility, write.fields) : 'edit';
}

function checkOwnEntry(write: EntryWrite<'vehicles' | 'routes'>, holdings: Holdings): 'open' | 'deleted' {
  const { kind, id, method } = write;
  const deletedFrom = holdings.deletedFrom(kind, id);
  if (deletedFrom === holdings.writer.id) return 'deleted';
  if (method === 'PUT' && !deletedFrom && !holdings.standingOn(kind, id)) {
    if (kind === 'vehicles' && !holdings.hasRoomForVehicle) throw new Refusal('vehicle_limit');
    return 'open';
  }
  const standing = requireStanding(kind, id, holdings);
  requirePermission(actionOf(write, standing), standing);
  return 'open';
}

function checkRecord(write: EntryWrite<RecordKind>, holdings: Holdings): 'open' | 'deleted' {
  const deletedFrom = holdings.deletedFrom(write.kind, write.id);
  const named = write.method === 'PUT' ? write.fields.vehicleId : undefined;
  const vehicleId = holdings.rowOf(write.kind, write.id)?.vehicleId ?? deletedFrom ?? named;
  // An id belongs to its first vehicle for good, so naming one's own vehicle takes nobody's record over.
  if (!vehicleId || (named && named !== vehicleId)) throw new Refusal('not_found');
  if (holdings.deletedFrom('vehicles', vehicleId) === holdings.writer.id) return 'deleted';
  const standing = requireStanding('vehicles', vehicleId, holdings);
  if (!named && !may('readRecords', standing)) throw new Refusal('not_found');
  requirePermission(write.fields ? 'writeRecords' : 'deleteRecords', standing);
  return deletedFrom ? 'deleted' : 'open';
}

/** Throws unless the writer has the right, and says whether the entry has been deleted. */
export function checkWriteAccess(write: EntryWrite, holdings: Holdings): 'open' | 'deleted' {
  return write.kind === 'vehicles' || write.kind === 'routes'
    ? checkOwnEntry(write, holdings)
    : checkRecord(write, holdings);
}

/** A lapse stops new recordings on a vehicle, but a drive that has been made still belongs to it. */
export function mayLinkRoute(vehicleId: string, holdings: Holdings): boolean {
  const standing = holdings.standingOn('vehicles', vehicleId);
  return standing !== undefined && may('recordRoute', { ...standing, readOnly: false });
}

/** A maintenance record takes a fresh id, or an expense of its own vehicle that no other record has. */
export function mayLinkExpense(expenseId: string, vehicleId: string, holdings: Holdings): boolean {
  const expense = holdings.rowOf('expenses', expenseId);
  if (!expense) return !holdings.deletedFrom('expenses', expenseId);
  return expense.vehicleId === vehicleId && expense.maintenanceId === null;
}
