import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fillQuantity, fillTotal, fillUnitPrice, sumAmounts } from './amounts';

describe('amounts', () => {
  it('sum exactly', () => {
    const amount = fc
      .integer({ min: 1, max: 999_999_999 })
      .map((thousandths) => new Big(thousandths).div(1000).toFixed());
    fc.assert(
      fc.property(fc.array(amount, { maxLength: 300 }), (amounts) => {
        expect(sumAmounts(amounts, 'KWD')).toBe(
          amounts.reduce((sum, next) => sum.plus(next), new Big(0)).toFixed(3),
        );
      }),
      { seed: 5 },
    );
  });

  it('give the third of quantity, unit price and total from any two', () => {
    expect(fillTotal('35', '1.659', 'EUR')).toBe('58.07');
    expect(fillTotal('30.5', '171', 'JPY')).toBe('5216');
    expect(fillUnitPrice('58.07', '35', 'EUR')).toBe('1.659');
    expect(fillQuantity('60', '1.5')).toBe('40');
  });
});
