import { checkEntry, UNIT_PRESETS } from '@odomark/core';
import fc from 'fast-check';
import { currentFormat } from '../../../format';
import { getProfile } from '../../../store/account';
import { blankExpense, toExpenseFields, toExpenseValues } from './expenseValues';

jest.mock('../../../store/account', () => ({ getProfile: jest.fn(() => null) }));

const CAR = { id: '3f0c1c52-6d0b-4d53-9a53-0d9f6f1f7a11', fuelType: 'petrol' };

function formatIn(units) {
  getProfile.mockReturnValue(UNIT_PRESETS[units]);
  return currentFormat();
}

function open(fields, format) {
  return toExpenseValues({ fields, history: [] }, format);
}

function save(fields, typed, format) {
  const input = toExpenseFields({ ...open(fields, format), ...typed }, fields, format);
  return checkEntry('expenses', input, fields.date).fields;
}

afterEach(() => jest.useRealTimers());

test('at 21:00 on 30 April in Chicago, the form offers 30 April', () => {
  jest.useFakeTimers({ now: new Date('2026-05-01T02:00Z') });
  expect(blankExpense(CAR, []).date).toBe('2026-04-30');
});

test.each(['metric', 'imperial'])('10,001 typed in %s units is 10,001 after ten saves', (units) => {
  const format = formatIn(units);
  let fields = save(blankExpense(CAR, []), { odometerKm: '10,001', amount: '50' }, format);
  for (let count = 0; count < 10; count++) fields = save(fields, {}, format);
  expect(open(fields, format).odometerKm).toBe('10001');
});

test('any expense, opened and saved in any units, is unchanged', () => {
  const expenses = fc.record({
    category: fc.constantFrom('fuel', 'charging', 'repair'),
    amount: fc.integer({ min: 1, max: 99_999_999 }).map((cents) => String(cents / 100)),
    odometerKm: fc.option(fc.double({ min: 0, max: 10_000_000, noNaN: true })),
    quantity: fc.option(fc.double({ min: 0.00001, max: 100_000, noNaN: true })),
    quantityUnit: fc.constantFrom('L', 'kWh', 'kg'),
    fullTank: fc.boolean(),
    missedFill: fc.boolean(),
    station: fc.constantFrom(null, 'Bergtank'),
  });
  const property = fc.property(expenses, fc.constantFrom('metric', 'imperial'), (expense, units) => {
    const fields = { ...blankExpense(CAR, []), currency: 'EUR', ...expense };
    expect(save(fields, {}, formatIn(units))).toEqual(fields);
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

test('a fill that becomes another expense leaves its fuel behind', () => {
  const fields = save(
    blankExpense(CAR, []),
    { quantity: '30', amount: '9', category: 'parking' },
    formatIn('metric'),
  );
  expect(fields).toMatchObject({ amount: '9', quantity: null, quantityUnit: null, fullTank: false });
});

test('gas keeps the unit that it was last bought in', () => {
  const history = [{ ...blankExpense(CAR, []), quantityUnit: 'kg' }];
  expect(
    toExpenseValues({ fields: blankExpense(CAR, history), history }, formatIn('metric')).quantityUnit,
  ).toBe('kg');
});
