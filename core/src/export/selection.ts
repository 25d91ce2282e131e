import type { DocumentFields, ExpenseFields, MaintenanceFields, RouteFields, RouteFigures } from '../model';
import { drivesWithin, isWithin, type DayRange } from '../stats';

export const EXPORT_CONTENTS = ['expenses', 'maintenance', 'documents', 'routes'] as const;
export type ExportContents = (typeof EXPORT_CONTENTS)[number];

export interface ExportRows {
  expenses: ExpenseFields;
  maintenance: MaintenanceFields;
  documents: DocumentFields;
  routes: Pick<RouteFields, 'vehicleId' | 'title' | 'visibility'> & Omit<RouteFigures, 'thumbnail'>;
}

export type ExportLists = { [Contents in ExportContents]: readonly ExportRows[Contents][] };

export interface ExportData extends ExportLists {
  vehicles: readonly { id: string; name: string }[];
}

/** Null leaves a choice open: every vehicle, or no first or last day. */
export interface ExportScope {
  vehicleId: string | null;
  from: string | null;
  to: string | null;
}

export function scopeRange({ from, to }: ExportScope): DayRange {
  return { from: from ?? '1900-01-01', to: to ?? '2199-12-31' };
}

/** A document belongs to a range if it is valid on any of its days. */
export function rowsInScope(data: ExportLists, scope: ExportScope): ExportLists {
  const range = scopeRange(scope);
  const isChosen = (row: { vehicleId: string | null }): boolean =>
    scope.vehicleId === null || row.vehicleId === scope.vehicleId;
  return {
    expenses: data.expenses.filter((row) => isChosen(row) && isWithin(row.date, range)),
    maintenance: data.maintenance.filter((row) => isChosen(row) && isWithin(row.date, range)),
    documents: data.documents.filter(
      (row) => isChosen(row) && row.expiryDate >= range.from && (row.startDate ?? range.from) <= range.to,
    ),
    routes: drivesWithin(data.routes.filter(isChosen), range),
  };
}

/** What makes two spellings of a vehicle's name the same name. */
export function vehicleNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/[\s.]/g, '');
}

/** Names by id. Namesakes are numbered, so that a file keeps their records apart. */
export function distinctNames(vehicles: ExportData['vehicles']): Map<string | null, string> {
  const taken = new Set<string>();
  const names = new Map<string | null, string>();
  for (const { id, name } of vehicles) {
    let distinct = name;
    for (let count = 2; taken.has(vehicleNameKey(distinct)); count += 1) distinct = `${name} (${count})`;
    taken.add(vehicleNameKey(distinct));
    names.set(id, distinct);
  }
  return names;
}
