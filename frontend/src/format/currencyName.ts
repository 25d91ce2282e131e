import type { Language } from '@odomark/core';
import { capitalised } from './words';

const names = new Map<string, string>();

// Hermes has no Intl.DisplayNames, so the words are cut from a formatted amount.
function written(currency: string, language: Language, currencyDisplay: 'name' | 'narrowSymbol'): string {
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const format = new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay, ...digits });
  return format.format(1).replace('1', '').trim();
}

/** As in "British pound · £", without whatever would only repeat the code. */
export function currencyName(currency: string, language: Language): string {
  const key = `${currency} ${language}`;
  let name = names.get(key);
  if (name === undefined) {
    const words = capitalised(written(currency, language, 'name'));
    const symbol = written(currency, language, 'narrowSymbol');
    name = [words, symbol].filter((part) => part !== currency).join(' · ');
    names.set(key, name);
  }
  return name;
}
