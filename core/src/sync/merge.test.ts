import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { changedFields, firstStamps, mergeFields, stampOf } from '.';

const SEEDED = { seed: 11, numRuns: 300 };
const START = {
  fields: { note: 'start', station: 'start', amount: 'start', currency: 'start' },
  stamps: firstStamps({ at: 0 }),
};

/** Writes in the order of their arrival, each with a value of its own and any clock at all. */
const histories = fc
  .array(
    fc.record({
      device: fc.constantFrom('a', 'b', 'c'),
      at: fc.integer({ min: 1, max: 40 }),
      groups: fc.subarray([['note'], ['station'], ['amount', 'currency']], { minLength: 1 }),
    }),
    { minLength: 1, maxLength: 15 },
  )
  .map((writes) =>
    writes.map(({ device, at, groups }, sequence) => ({
      edits: Object.fromEntries(groups.flat().map((name) => [name, `${device}${sequence}`])),
      sent: { device, sequence, updatedAt: new Date(at).toISOString() },
    })),
  );

function receive(row, { edits, sent }, now = 1000) {
  const { accepted, stamps, lostFields } = mergeFields(row.fields, row.stamps, edits, stampOf(sent, now));
  return { fields: { ...row.fields, ...accepted }, stamps: JSON.parse(JSON.stringify(stamps)), lostFields };
}

const receiveAll = (writes, row = START, now) =>
  writes.reduce((held, write) => receive(held, write, now), row);

describe('merging', () => {
  it('gives the same row in any order of arrival, when times differ', () => {
    const orders = histories
      .map((writes) =>
        writes.map(({ edits }, at) => ({ edits, sent: { updatedAt: new Date(at + 1).toISOString() } })),
      )
      .chain((writes) =>
        fc.tuple(fc.constant(writes), fc.shuffledSubarray(writes, { minLength: writes.length })),
      );
    const property = fc.property(orders, ([byTime, shuffled]) => {
      expect(receiveAll(shuffled).fields).toEqual(
        Object.assign({}, START.fields, ...byTime.map(({ edits }) => edits)),
      );
    });
    fc.assert(property, SEEDED);
  });

  it('applies each field or reports it lost, and never to the same device’s earlier write', () => {
    const property = fc.property(histories, (writes) => {
      let row = START;
      for (const write of writes) {
        row = receive(row, write);
        const unapplied = Object.keys(write.edits).filter((name) => row.fields[name] !== write.edits[name]);
        expect(row.lostFields).toEqual(unapplied);
        for (const name of unapplied) expect(row.fields[name][0]).not.toBe(write.sent.device);
        expect(row.fields.amount).toBe(row.fields.currency);
      }
    });
    fc.assert(property, SEEDED);
  });

  it('is not changed by repeats, even of writes whose times were clamped', () => {
    const withRepeats = histories.chain((writes) =>
      fc.tuple(fc.constant(writes), fc.shuffledSubarray(writes)),
    );
    const property = fc.property(withRepeats, ([writes, repeats]) => {
      const { fields, stamps } = receiveAll(writes, START, 20);
      expect(receiveAll(repeats, { fields, stamps }, 30)).toMatchObject({ fields, stamps });
    });
    fc.assert(property, SEEDED);
  });

  it('reports no loss where the later edit says the same', () => {
    const at = (time) => ({ edits: { note: 'Toll' }, sent: { updatedAt: new Date(time).toISOString() } });
    expect(receiveAll([at(9), at(5)]).lostFields).toEqual([]);
  });
});

describe('the fields of a PATCH', () => {
  const before = {
    amount: '40',
    currency: 'EUR',
    quantity: 30,
    quantityUnit: 'L',
    note: 'Toll',
    leads: [30, 7],
  };

  it.each([
    [{ ...before, leads: [30, 7], note: undefined }, {}],
    [
      { note: null, leads: [30] },
      { note: null, leads: [30] },
    ],
    [{ currency: 'CHF' }, { amount: '40', currency: 'CHF' }],
    [
      { ...before, quantity: 31 },
      { quantity: 31, quantityUnit: 'L' },
    ],
  ])('for %j are %j', (edits, sent) => {
    expect(changedFields(before, edits)).toEqual(sent);
  });
});
