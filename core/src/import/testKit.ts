import type { EntryFields, RecordKind } from '../model';
import { finishSteps } from '../steps';
import { linkedWrites } from '../sync/linkedExpense';
import type { ExistingRecords } from './candidates';
import { readImportFile } from './file';
import { planImport, type ImportPlan } from './plan';
import type { ImportAnswers } from './questions';
import type { Layout } from './sources/source';
import { summariseImport } from './summary';

export const VEHICLE_ID = '00000000-0000-4000-8000-000000000001';
export const TODAY = '2026-01-01';
const NO_RECORDS: ExistingRecords = { expenses: [], maintenance: [], documents: [] };
const METRIC: ImportAnswers = {
  distanceUnit: 'km',
  quantityUnit: 'L',
  gallon: 'usGal',
  currency: 'EUR',
  tanks: 'full',
};

export function layoutOf(text: string): Layout {
  const file = finishSteps(readImportFile(text));
  if (file.format !== 'csv') throw new Error('Not a table.');
  return file.layout;
}

export function planOf(
  file: string | Layout,
  answers: ImportAnswers = {},
  existing: ExistingRecords = NO_RECORDS,
): ImportPlan {
  const layout = typeof file === 'string' ? layoutOf(file) : file;
  return finishSteps(
    planImport(layout, { ...METRIC, ...answers }, { vehicleId: VEHICLE_ID, existing, today: TODAY }),
  );
}

export function added<Kind extends RecordKind>(kind: Kind, { entries }: ImportPlan): EntryFields[Kind][] {
  return entries.filter((entry) => entry.kind === kind).map((entry) => entry.fields as EntryFields[Kind]);
}

export function asked({ questions }: ImportPlan): string[] {
  return questions.map(({ name }) => name);
}

export function reasons({ leftOut }: ImportPlan): string[] {
  return leftOut.map(({ line, reason }) => `${line} ${reason}`);
}

export function consumptionOf({ entries }: ImportPlan): Record<string, number> {
  return Object.fromEntries(
    summariseImport(entries).consumption.map(({ unit, per100Km }) => [unit, Number(per100Km.toFixed(2))]),
  );
}

/** The vehicle's records once the plan is saved, with the expenses that its services bring. */
export function afterSaving(plan: ImportPlan, before: ExistingRecords = NO_RECORDS): ExistingRecords {
  const after: Record<RecordKind, object[]> = {
    expenses: [...before.expenses],
    maintenance: [...before.maintenance],
    documents: [...before.documents],
  };
  for (const { kind, fields, withExpense } of plan.entries) {
    const id = `${kind} ${after[kind].length}`;
    const saved = withExpense ? { ...fields, expenseId: `cost of ${id}` } : fields;
    after[kind].push({ ...saved, id });
    const write = { kind, id, method: 'PUT', fields: saved } as Parameters<typeof linkedWrites>[0];
    for (const linked of linkedWrites(write, () => undefined))
      after.expenses.push({ ...linked.fields, id: linked.id });
  }
  return after as unknown as ExistingRecords;
}
