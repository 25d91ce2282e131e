import {
  Refusal,
  type EndpointRequest,
  type EntryKind,
  type EntryRows,
  type Page,
  type RecordKind,
} from '@odomark/core';
import { found, paged, rowOf, rowsOf } from '../lookups';
import { removePhoto } from '../photos';
import { accountFor, routeFor, vehicleFor } from '../served';
import { hasRight, requireRight } from '../standings';
import type { Call, Handlers } from '../state';
import { writeEntry, type WriteRequest } from '../writes';

type Handler<Reply, Request = WriteRequest> = (request: Request, call: Call) => Reply;

function saver<Kind extends EntryKind>(
  kind: Kind,
  method: 'PUT' | 'PATCH',
): Handler<EntryRows[Kind] & { lostFields: string[] }> {
  return (request, call) => {
    const lostFields = writeEntry(kind, method, request, call);
    const row = found(rowOf(call.state, kind, request.params.id));
    return { ...row, ...('ownerId' in row && vehicleFor(call, row)), lostFields };
  };
}

function deleter(kind: EntryKind): Handler<void> {
  return (request, call) => void writeEntry(kind, 'DELETE', request, call);
}

function reader<Kind extends RecordKind>(kind: Kind): Handler<EntryRows[Kind]> {
  return ({ params }, call) => {
    const row = found(rowOf(call.state, kind, params.id));
    if (!hasRight(call, 'readRecords', 'vehicles', row.vehicleId)) throw new Refusal('not_found');
    return row;
  };
}

function dayOf(row: EntryRows[RecordKind]): string {
  return 'date' in row ? row.date : row.expiryDate;
}

function lister<Kind extends RecordKind>(
  kind: Kind,
): Handler<Page<EntryRows[Kind]>, EndpointRequest<'listExpenses'>> {
  return ({ params, query }, call) => {
    requireRight(call, 'readRecords', 'vehicles', params.id);
    return paged(rowsOf(call.state, kind, params.id), dayOf, query);
  };
}

export const entryHandlers = {
  putVehicle: saver('vehicles', 'PUT'),
  editVehicle: saver('vehicles', 'PATCH'),
  deleteVehicle: deleter('vehicles'),
  putRoute: saver('routes', 'PUT'),
  editRoute: saver('routes', 'PATCH'),
  deleteRoute: deleter('routes'),
  putExpense: saver('expenses', 'PUT'),
  editExpense: saver('expenses', 'PATCH'),
  deleteExpense: deleter('expenses'),
  putMaintenance: saver('maintenance', 'PUT'),
  editMaintenance: saver('maintenance', 'PATCH'),
  deleteMaintenance: deleter('maintenance'),
  putDocument: saver('documents', 'PUT'),
  editDocument: saver('documents', 'PATCH'),
  deleteDocument: deleter('documents'),
  getExpense: reader('expenses'),
  getMaintenance: reader('maintenance'),
  getDocument: reader('documents'),
  listExpenses: lister('expenses'),
  listMaintenance: lister('maintenance'),
  listDocuments: lister('documents'),
  listVehicles: (_, call) => ({ items: accountFor(call).vehicles, cursor: null }),
  listRoutes: ({ query }, { state, userId }) =>
    paged(rowsOf(state, 'routes', userId), (route) => route.startedAt, query),
  deletePhoto: ({ params }, call) => removePhoto(call, params.id),

  getVehicle({ params: { id } }, call) {
    requireRight(call, 'view', 'vehicles', id);
    return vehicleFor(call, found(rowOf(call.state, 'vehicles', id)));
  },

  getRoute({ params: { id } }, call) {
    requireRight(call, 'view', 'routes', id);
    return routeFor(call, found(rowOf(call.state, 'routes', id)));
  },
} satisfies Partial<Handlers>;
