import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyWrite, decideWrite } from '.';
import { Refusal } from '../messages';
import { newEntrySchemas } from '../model';

const NOW = Date.UTC(2024, 5, 1);
const vehicleId = '5f0c7f0e-6a53-4c5e-9d57-0d6a3c1b2e41';
const author = { id: 'user', username: 'driver', avatarKey: null };
const common = { vehicleId, date: '2024-05-01', currency: 'EUR' };
const EXPENSE = newEntrySchemas.expenses.parse({ ...common, category: 'other', amount: '5' });
const SERVICE = newEntrySchemas.maintenance.parse({ ...common, type: 'service', cost: '80' });

const expenseId = fc.constantFrom('e1', 'e2', 'e3', 'e4');
const expense = { kind: fc.constant('expenses'), id: expenseId };
const service = { kind: fc.constant('maintenance'), id: fc.constantFrom('m1', 'm2') };
const amount = fc.integer({ min: 1, max: 99 }).map(String);
const some = (fields) => fc.record({ odometerKm: fc.option(fc.nat(999)), ...fields }, { requiredKeys: [] });
const write = (target, method, fields = fc.constant(undefined)) =>
  fc.record({ ...target, method: fc.constant(method), fields });

const writes = fc.array(
  fc.oneof(
    write(expense, 'PUT', fc.constant(EXPENSE)),
    write(expense, 'PATCH', some({ amount, note: fc.constantFrom(null, 'Pads') })),
    write(expense, 'DELETE'),
    write(
      service,
      'PUT',
      fc.option(expenseId).map((id) => ({ ...SERVICE, expenseId: id })),
    ),
    write(
      service,
      'PATCH',
      some({
        cost: fc.option(amount),
        description: fc.constantFrom('', 'Oil'),
        expenseId: fc.option(expenseId),
      }),
    ),
    write(service, 'DELETE'),
  ),
  { minLength: 5, maxLength: 25 },
);

function holdingsOf(entries) {
  return {
    writer: author,
    hasRoomForVehicle: true,
    rowOf: (_kind, id) => entries.get(id)?.row ?? undefined,
    stampsOf: (_kind, id) => entries.get(id)?.stamps,
    deletedFrom: (_kind, id) => (entries.get(id)?.row === null ? vehicleId : undefined),
    standingOn: () => ({ relation: 'owner', visibility: 'private' }),
  };
}

/** Calls `check` after each write that a server accepts. */
function forAllAccepted(check) {
  const property = fc.property(writes, (sent) => {
    const entries = new Map();
    const holdings = holdingsOf(entries);
    for (const [at, each] of sent.entries()) {
      const foreseen = applyWrite(each, holdings.rowOf, { author, updatedAt: new Date(at).toISOString() });
      let changes;
      try {
        ({ changes } = decideWrite(each, { at }, holdings, NOW));
      } catch (error) {
        if (error instanceof Refusal) continue;
        throw error;
      }
      for (const change of changes) entries.set(change.id, change);
      if (changes.length > 0)
        check({ changes, foreseen, rows: [...entries.values()].flatMap(({ row }) => row ?? []) });
    }
  });
  fc.assert(property, { seed: 12, numRuns: 300 });
}

it('stores just what the app showed while the write was waiting', () => {
  forAllAccepted(({ changes, foreseen }) =>
    expect(changes.map(({ stamps, ...change }) => change)).toEqual(foreseen),
  );
});

it('keeps each maintenance record and its expense paired and equal', () => {
  forAllAccepted(({ rows }) => {
    const services = rows.filter((row) => row.expenseId);
    const expenses = rows.filter((row) => row.maintenanceId);
    expect(
      expenses.map((row) => [row.maintenanceId, row.id, row.amount, row.odometerKm, row.note ?? '']).sort(),
    ).toEqual(
      services.map((row) => [row.id, row.expenseId, row.cost, row.odometerKm, row.description]).sort(),
    );
  });
});
