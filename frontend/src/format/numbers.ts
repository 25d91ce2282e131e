import { currencyDecimals, type DecimalMark, type Money } from '@odomark/core';

export interface NumberFormats {
  decimalMark: DecimalMark;
  number(value: number, mostDecimals?: number, leastDecimals?: number): string;
  /** Text for a form field: every digit, no grouping, the locale's mark. */
  editable(value: number | string | null): string;
  money(amount: string | number, currency: string, decimals?: number): string;
  moneyList(totals: readonly Money[]): string;
}

/** An iPhone's number pad has one mark, which follows the region and can differ from the language's. */
export function numberFormats(locale: string, keypadMark?: string | null): NumberFormats {
  // Building a formatter costs far more than using one.
  const formatters = new Map<string, Intl.NumberFormat>();

  function format(value: number, most: number, least: number, currency?: string): string {
    const key = `${most} ${least} ${currency}`;
    let formatter = formatters.get(key);
    if (!formatter) {
      formatter = new Intl.NumberFormat(locale, {
        maximumFractionDigits: most,
        minimumFractionDigits: least,
        ...(currency && { style: 'currency', currency }),
      });
      formatters.set(key, formatter);
    }
    return formatter.format(value);
  }

  const decimalMark = (keypadMark ?? format(1.5, 1, 1)).includes(',') ? ',' : '.';
  const money: NumberFormats['money'] = (amount, currency, decimals = currencyDecimals(currency)) =>
    format(Number(amount), decimals, decimals, currency);

  return {
    decimalMark,
    money,
    number: (value, mostDecimals = 0, leastDecimals = 0) => format(value, mostDecimals, leastDecimals),
    editable: (value) => String(value ?? '').replace('.', decimalMark),
    moneyList: (totals) => totals.map(({ amount, currency }) => money(amount, currency)).join(' + '),
  };
}
