import { describe, expect, it } from 'vitest';
import { checkEntry } from './check';
import { entryEditSchemas } from './kinds';

const today = '2026-05-01';
const vehicleId = '5f0c7f0e-6a53-4c5e-9d57-0d6a3c1b2e41';
const expense = { vehicleId, category: 'fuel', date: today, amount: '40.50', currency: 'EUR' };
const document = { vehicleId, type: 'insurance', startDate: today, expiryDate: '2027-04-30' };

describe('checking an entry', () => {
  it.each([
    [{ amount: '0' }, { amount: 'amountRange' }],
    [{ amount: '-5' }, { amount: 'amountRange' }],
    [{ amount: '1000000' }, { amount: 'amountRange' }],
    [{ amount: '999999.99' }, undefined],
    [{ amount: null }, { amount: 'required' }],
    [{ currency: 'jpy' }, { amount: 'tooManyDecimals' }],
    [{ quantity: 0, quantityUnit: 'L' }, { quantity: 'quantityRange' }],
    [{ quantity: 30 }, { quantityUnit: 'required' }],
    [{ date: '2026-05-02' }, { date: 'futureDate' }],
    [{ date: '2026-02-30' }, { date: 'badDate' }],
    [{ note: 'a\u0000b' }, { note: 'badCharacters' }],
    [{ note: 'Full ⛽🚗' }, undefined],
  ])('finds in an expense with %j: %j', (change, problems) => {
    expect(checkEntry('expenses', { ...expense, ...change }, today).problems).toEqual(problems);
  });

  it.each([
    [{ expiryDate: today }, undefined],
    [{ expiryDate: '2026-04-30' }, { expiryDate: 'expiryBeforeStart' }],
    [{ startDate: '2026-05-02' }, { startDate: 'futureDate' }],
  ])('finds in a document with %j: %j', (change, problems) => {
    expect(checkEntry('documents', { ...document, ...change }, today).problems).toEqual(problems);
  });

  it('makes a new route private and protected', () => {
    expect(checkEntry('routes', { title: 'Home' }, today).fields).toMatchObject({
      visibility: 'private',
      protectionOn: true,
      protectionRadiusM: 300,
    });
  });

  it('gives an edit no defaults and no say over the owner', () => {
    expect(entryEditSchemas.vehicles.parse({ name: 'Van', ownerId: vehicleId, photoKeys: [] })).toEqual({
      name: 'Van',
    });
  });
});
