import { expect, it } from 'vitest';
import { priceFromCents } from './pumpPrice';

it.each([
  ['141.9', 'GBP', 'L', '1.419'],
  ['7.5', 'GBP', 'kWh', '0.075'],
  ['39', 'EUR', 'kWh', '0.39'],
  ['1.419', 'GBP', 'L', null],
  ['6.45', 'USD', 'L', null],
  ['0.89', 'EUR', 'kWh', null],
  ['15.25', 'EUR', 'kg', null],
  ['175', 'JPY', 'L', null],
  ['21.49', 'NOK', 'L', null],
])('a price of %s %s per %s, taken as cents, is %s', (price, currency, unit, expected) => {
  expect(priceFromCents(price, currency, unit)).toBe(expected);
});
