import fc from 'fast-check';
import { byDate } from './orders';
import { SortedRows } from './sortedRows';

const anyChange = fc.tuple(
  fc.nat(150).map(String),
  fc.option(
    fc.record({
      vehicleId: fc.constantFrom('car', 'bike'),
      date: fc.constantFrom('2024-01-01', '2024-01-02'),
      odometerKm: fc.option(fc.nat(3)),
      updatedAt: fc.constant('2024-02-01T00:00:00.000Z'),
    }),
    { nil: undefined },
  ),
);

test('after any changes, few or many at once, each list is what sorting afresh would give', () => {
  const rounds = fc.array(fc.array(anyChange, { maxLength: 120, size: 'max' }), { maxLength: 6 });
  fc.assert(
    fc.property(rounds, (allChanges) => {
      const [table, rows] = [new SortedRows(byDate), new Map()];
      for (const changes of allChanges) {
        for (const [id, fields] of changes) rows.set(id, fields && { ...fields, id });
        table.refresh(
          changes.map(([id]) => id),
          (id) => rows.get(id),
        );
        const sorted = [...rows.values()].filter(Boolean).sort(byDate);
        expect(table.list('car')).toEqual(sorted.filter(({ vehicleId }) => vehicleId === 'car'));
        expect(table.list()).toEqual(sorted);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('one new row among 5,000 takes a few comparisons, and leaves other lists as they are', () => {
  const order = jest.fn((a, b) => a.id - b.id);
  const table = new SortedRows(order);
  const rowOf = (id) => ({ id, vehicleId: id % 2 ? 'bike' : 'car' });
  table.refresh(Array(5000).keys(), rowOf);
  const [cars, bikes] = [table.list('car'), table.list('bike')];

  order.mockClear();
  table.refresh([1, 5000], rowOf);
  expect(table.list('car')).toHaveLength(cars.length + 1);
  expect(table.list('bike')).toBe(bikes);
  expect(order.mock.calls.length).toBeLessThan(30);
});
