import {
  newEntrySchemas,
  type EntryFields,
  type EntryKind,
  type EntryRows,
  type RouteFigures,
  type UserSummary,
  type Vehicle,
} from '../model';
import { pickFields } from './fieldGroups';

/** An entry's fields, with what is worked out for it and never taken from a request's body. */
export interface RowFields extends EntryFields {
  routes: EntryFields['routes'] & RouteFigures;
  expenses: EntryFields['expenses'] & { maintenanceId?: string };
}

/** Who made a write, and when. */
export interface Authorship {
  author: UserSummary;
  updatedAt: string;
}

type Maker<Kind extends EntryKind> = (id: string, fields: RowFields[Kind], by: Authorship) => EntryRows[Kind];

function newRecord<Fields>(
  id: string,
  fields: Fields,
  { author, updatedAt }: Authorship,
): Fields & { id: string; createdBy: string; updatedAt: string } {
  // Node 20 adds fields to a spread many times more slowly, and an import does this for every row.
  return Object.assign({}, fields, { id, createdBy: author.id, updatedAt });
}

const MAKERS: { [Kind in EntryKind]: Maker<Kind> } = {
  vehicles: (id, fields, { author, updatedAt }) => ({
    ...fields,
    id,
    ownerId: author.id,
    owner: { id: author.id, username: author.username, avatarKey: author.avatarKey },
    enteredOdometerKm: fields.odometerKm,
    photoKeys: [],
    membership: null,
    readOnly: false,
    createdAt: updatedAt,
    updatedAt,
  }),
  routes: (id, fields, { author, updatedAt }) => ({
    ...fields,
    id,
    userId: author.id,
    photoKeys: [],
    updatedAt,
  }),
  expenses: (id, fields, by) => ({
    ...newRecord(id, fields, by),
    maintenanceId: fields.maintenanceId ?? null,
  }),
  maintenance: newRecord,
  documents: newRecord,
};

/** What a PUT makes, as its author is served it. */
export function newRow<Kind extends EntryKind>(
  kind: Kind,
  id: string,
  fields: RowFields[Kind],
  by: Authorship,
): EntryRows[Kind] {
  return MAKERS[kind](id, fields, by);
}

/** A vehicle comes back with its entered reading as its odometer: pass it through `withOdometer`. */
export function editedRow<Kind extends EntryKind>(
  kind: Kind,
  row: EntryRows[Kind],
  edits: Partial<RowFields[Kind]>,
  updatedAt: string,
): EntryRows[Kind] {
  return {
    ...row,
    ...edits,
    ...(kind === 'vehicles' && 'odometerKm' in edits && { enteredOdometerKm: edits.odometerKm }),
    updatedAt: Date.parse(updatedAt) > Date.parse(row.updatedAt) ? updatedAt : row.updatedAt,
  };
}

/** The fields of a row as they were written: what a form starts from, and what a PUT would carry. */
export function writtenFields<Kind extends EntryKind>(kind: Kind, row: EntryRows[Kind]): EntryFields[Kind] {
  const fields: object = pickFields(row, (name) => name in newEntrySchemas[kind].shape);
  return {
    ...fields,
    ...('enteredOdometerKm' in row && { odometerKm: row.enteredOdometerKm }),
  } as EntryFields[Kind];
}

/** A vehicle's odometer is the highest of its own reading and its records', so correcting a typo corrects it. */
export function withOdometer(vehicle: Vehicle, records: Iterable<{ odometerKm: number | null }>): Vehicle {
  let odometerKm = vehicle.enteredOdometerKm;
  for (const record of records) odometerKm = Math.max(odometerKm, record.odometerKm ?? 0);
  return odometerKm === vehicle.odometerKm ? vehicle : { ...vehicle, odometerKm };
}
