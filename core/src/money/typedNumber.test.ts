import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumAmounts } from './amounts';
import { parseTypedNumber } from './typedNumber';

const read = (typed, decimalMark = '.', decimals = 2) => {
  const { value, problem } = parseTypedNumber(typed, { decimalMark, decimals });
  return problem ?? value;
};

describe('a typed number', () => {
  it('may have a decimal comma in any locale', () => {
    expect(sumAmounts([read('40,50'), read('30,25')], 'EUR')).toBe('70.75');
  });

  it.each([
    ['', null],
    [' 12 ', '12'],
    [',5', '0.5'],
    ['12.', '12'],
    ['007', '7'],
    ['-3', '-3'],
    ['0,125', '0.125'],
    ['1 234,5', '1234.5'],
    ["1'234.50", '1234.50'],
    ['1,23,456', '123456'],
    ['.', 'badNumber'],
    ['1e3', 'badNumber'],
    ['1.2.3', 'badNumber'],
    ['12,34.5', 'badNumber'],
  ])('%j reads as %j', (typed, expected) => {
    expect(read(typed)).toBe(expected);
  });

  it('settles three digits after a mark by the field and the locale, or asks', () => {
    expect([read('10,001', '.', 1), read('10.001', '.', 1)]).toEqual(['10001', '10001']);
    expect([read('1,250', '.'), read('1.250', ','), read('1.250', '.')]).toEqual(['1250', '1250', '1.250']);
    expect([read('1,659', ',', 3), read('1,659', '.', 3)]).toEqual(['1.659', 'ambiguousNumber']);
  });

  it('reads back whatever a locale prints', () => {
    const locales = fc.constantFrom(
      ['en-US', '.'],
      ['de-DE', ','],
      ['fr-FR', ','],
      ['de-CH', '.'],
      ['en-IN', '.'],
    );
    fc.assert(
      fc.property(locales, fc.nat(99_999_999), ([locale, mark], cents) => {
        expect(Number(read((cents / 100).toLocaleString(locale), mark))).toBe(cents / 100);
      }),
      { seed: 9, numRuns: 500 },
    );
  });
});
