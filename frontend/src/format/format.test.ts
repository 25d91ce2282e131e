import { parseTypedNumber, toKm, unitsForRegion } from '@odomark/core';
import { dateFormats } from './dates';
import { measureFormats } from './measures';
import { numberFormats } from './numbers';

const measuresIn = (locale) => measureFormats(numberFormats(locale), unitsForRegion(locale.slice(3)));

describe('formats', () => {
  it('show a British driver mpg and a price per litre', () => {
    const format = measuresIn('en-GB');
    expect(format.economy(4546.09 / toKm(400, 'mi'), 'L').text).toBe('40.0 mpg');
    expect(format.unitPrice('65.87', 45.4609, 'L', 'GBP').text).toBe('£1.449/L');
    expect(format.costPerDistance(0.1, 'GBP').text).toBe('£0.16/mi');
  });

  it('show a dash where there is no consumption', () => {
    expect(measuresIn('de-DE').economy(null, 'kWh')).toEqual({ value: '—', unit: 'kWh/100 km', text: '—' });
  });

  it('give each currency its own decimals', () => {
    const totals = [
      { amount: '50', currency: 'EUR' },
      { amount: '5000', currency: 'JPY' },
    ];
    expect(numberFormats('en-US').moneyList(totals)).toBe('€50.00 + ¥5,000');
  });

  it('follow the locale’s decimal mark', () => {
    expect(measuresIn('de-DE').distance(10_420).text).toBe('10,4 km');
    expect(numberFormats('de-DE').editable(10001.5)).toBe('10001,5');
  });

  it('read a fuel price from a comma keypad on a phone set to American English', () => {
    const { decimalMark } = numberFormats('en-US', ',');
    expect(parseTypedNumber('1,789', { decimalMark, decimals: 3 })).toEqual({ value: '1.789' });
  });

  it('show days as saved, and instants by the device’s clock', () => {
    const format = dateFormats('en-GB');
    expect(format.day('2026-03-08')).toBe('8 Mar 2026');
    expect(format.dateTime(new Date(2026, 2, 8, 23, 45).toISOString())).toBe('8 Mar 2026, 23:45');
    expect([format.duration(3590), format.clock(3909)]).toEqual(['1 h 00 min', '1:05:09']);
  });
});
