// ISO 4217's minor units. Intl's differ between engines, and the phone and the server must agree.
const WHOLE = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '));
const THOUSANDTHS = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function currencyDecimals(currency: string): number {
  if (WHOLE.has(currency)) return 0;
  return THOUSANDTHS.has(currency) ? 3 : 2;
}

export function fitsCurrency(amount: string, currency: string): boolean {
  const fraction = amount.split('.')[1] ?? '';
  return !/[1-9]/.test(fraction.slice(currencyDecimals(currency)));
}
