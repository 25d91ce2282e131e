import { plainLetters } from './words';

// Among other words only these count as codes, so that `Total TTC` or `Cost per` names no currency.
const CODES =
  /\b(AED|ARS|AUD|BGN|BRL|CAD|CHF|CLP|CNY|COP|CZK|DKK|EGP|EUR|GBP|HKD|HRK|HUF|IDR|ILS|INR|ISK|JPY|KRW|KWD|MAD|MXN|MYR|NOK|NZD|PHP|PLN|RON|RSD|RUB|SAR|SEK|SGD|THB|TND|TRY|TWD|UAH|USD|VND|ZAR)\b/;

const SIGNS: [currency: string, sign: RegExp][] = [
  ['EUR', /€|\bEUROS?\b/],
  ['GBP', /£/],
  ['USD', /\bUS ?\$/],
  ['CAD', /\bCA?\$/],
  ['AUD', /\bAU?\$/],
  ['NZD', /\bNZ\$/],
  ['BRL', /\bR\$/],
  ['PLN', /\bZŁ/],
  ['CZK', /\bKC\b/],
  ['HUF', /\bFT\b/],
  ['INR', /₹/],
  ['RUB', /₽/],
  ['UAH', /₴/],
  ['TRY', /₺/],
  ['KRW', /₩/],
  ['ILS', /₪/],
  ['THB', /฿/],
  ['PHP', /₱/],
  ['VND', /₫/],
];

/** Signs that several currencies share. They mark an amount, and leave its currency to be asked. */
const SHARED_SIGN = /^([$¥¤]|KR|S?FR|RS?|RM|RP|LEI|ЛВ|РУБ|円|元)\.?$/;

export function currencyIn(text: string = ''): string | undefined {
  if (text === '') return undefined;
  const capitals = plainLetters(text).toUpperCase().replaceAll('_', ' ');
  return CODES.exec(capitals)?.[0] ?? SIGNS.find(([, sign]) => sign.test(capitals))?.[0];
}

export function isCurrencySign(text: string): boolean {
  return currencyIn(text) !== undefined || SHARED_SIGN.test(plainLetters(text).toUpperCase());
}
