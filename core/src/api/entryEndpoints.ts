import { z } from 'zod';
import {
  documentSchema,
  entryEditSchemas,
  expenseSchema,
  maintenanceSchema,
  newEntrySchemas,
  polylineSchema,
  routeDetailSchema,
  routeSchema,
  vehicleSchema,
  type EntryKind,
} from '../model';
import { byId, cursorSchema, merged, pageOf, pageQuery, stamped, type Endpoint } from './shapes';
import { batchResultSchema, batchSchema, changesSchema } from './sync';

type AtId = Pick<Endpoint, 'method' | 'path'> & { params: typeof byId };
type Writes<Body extends z.ZodRawShape, Row extends z.ZodRawShape> = AtId & {
  body: z.ZodObject<Body & typeof stamped>;
  reply: z.ZodObject<Row & typeof merged>;
};
type EntryCalls<
  Name extends string,
  New extends z.ZodRawShape,
  Edit extends z.ZodRawShape,
  Row extends z.ZodRawShape,
  Detail,
> = Record<`put${Name}`, Writes<New, Row>> &
  Record<`edit${Name}`, Writes<Edit, Row>> &
  Record<`get${Name}`, AtId & { reply: Detail }> &
  Record<`delete${Name}`, AtId>;

function entryCalls<
  Name extends string,
  New extends z.ZodRawShape,
  Edit extends z.ZodRawShape,
  Row extends z.ZodRawShape,
  Detail = z.ZodObject<Row>,
>(
  name: Name,
  kind: EntryKind,
  schemas: { create: z.ZodObject<New>; edit: z.ZodObject<Edit>; row: z.ZodObject<Row>; detail?: Detail },
): EntryCalls<Name, New, Edit, Row, Detail> {
  const at = { path: `/${kind}/:id`, params: byId };
  const reply = schemas.row.extend(merged);
  return {
    [`put${name}`]: { ...at, method: 'PUT', body: schemas.create.extend(stamped), reply },
    [`edit${name}`]: { ...at, method: 'PATCH', body: schemas.edit.extend(stamped), reply },
    [`get${name}`]: { ...at, method: 'GET', reply: schemas.detail ?? schemas.row },
    [`delete${name}`]: { ...at, method: 'DELETE' },
  } as EntryCalls<Name, New, Edit, Row, Detail>;
}

const ofVehicle = { method: 'GET', params: byId, query: pageQuery } as const;

const vehicleCalls = entryCalls('Vehicle', 'vehicles', {
  create: newEntrySchemas.vehicles,
  edit: entryEditSchemas.vehicles,
  row: vehicleSchema,
});
const routeCalls = entryCalls('Route', 'routes', {
  create: newEntrySchemas.routes.extend({ polyline: polylineSchema }),
  edit: entryEditSchemas.routes,
  row: routeSchema,
  detail: routeDetailSchema,
});
const expenseCalls = entryCalls('Expense', 'expenses', {
  create: newEntrySchemas.expenses,
  edit: entryEditSchemas.expenses,
  row: expenseSchema,
});
const maintenanceCalls = entryCalls('Maintenance', 'maintenance', {
  create: newEntrySchemas.maintenance,
  edit: entryEditSchemas.maintenance,
  row: maintenanceSchema,
});
const documentCalls = entryCalls('Document', 'documents', {
  create: newEntrySchemas.documents,
  edit: entryEditSchemas.documents,
  row: documentSchema,
});

export const entryEndpoints = {
  ...vehicleCalls,
  ...routeCalls,
  ...expenseCalls,
  ...maintenanceCalls,
  ...documentCalls,
  listVehicles: { method: 'GET', path: '/vehicles', reply: pageOf(vehicleSchema) },
  listRoutes: { method: 'GET', path: '/routes', query: pageQuery, reply: pageOf(routeSchema) },
  listExpenses: { ...ofVehicle, path: '/vehicles/:id/expenses', reply: pageOf(expenseSchema) },
  listMaintenance: { ...ofVehicle, path: '/vehicles/:id/maintenance', reply: pageOf(maintenanceSchema) },
  listDocuments: { ...ofVehicle, path: '/vehicles/:id/documents', reply: pageOf(documentSchema) },
  deletePhoto: { method: 'DELETE', path: '/photos/:id', params: byId },
  pull: { method: 'GET', path: '/changes', query: z.object({ cursor: cursorSchema }), reply: changesSchema },
  sendBatch: { method: 'POST', path: '/batch', body: batchSchema, reply: batchResultSchema },
} satisfies Record<string, Endpoint>;
