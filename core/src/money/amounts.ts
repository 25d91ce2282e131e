import Big from 'big.js';
import { groupInto } from '../collections';
import { currencyDecimals } from './currency';

/** Rounds half up to the currency's decimals. */
export function roundAmount(amount: Big.BigSource, currency: string): string {
  return new Big(amount).toFixed(currencyDecimals(currency));
}

// A stored amount is under a million with at most three decimals, so its thousandths are an exact integer.
const THOUSANDTHS = 1000;

/** The exact sum of stored amounts in one currency. */
export function sumAmounts(amounts: readonly string[], currency: string): string {
  let thousandths = 0;
  for (const amount of amounts) thousandths += Math.round(Number(amount) * THOUSANDTHS);
  return roundAmount(new Big(thousandths).div(THOUSANDTHS), currency);
}

export interface Money {
  amount: string;
  currency: string;
}

/** One total per currency, the most used first. Nothing is ever converted. */
export function totalsByCurrency(entries: readonly Money[]): Money[] {
  return [...groupInto(entries, (entry) => entry.currency)]
    .sort(([a, inA], [b, inB]) => inB.length - inA.length || (a < b ? -1 : 1))
    .map(([currency, group]) => ({
      currency,
      amount: sumAmounts(
        group.map((entry) => entry.amount),
        currency,
      ),
    }));
}

/** Any two of a fill's quantity, unit price and total give the third. All are in the units that the user types. */
export function fillTotal(quantity: Big.BigSource, unitPrice: Big.BigSource, currency: string): string {
  return roundAmount(new Big(quantity).times(unitPrice), currency);
}

/** Pumps show one more decimal than the currency has. `quantity` is above 0. */
export function fillUnitPrice(total: Big.BigSource, quantity: Big.BigSource, currency: string): string {
  return new Big(total).div(quantity).toFixed(currencyDecimals(currency) + 1);
}

/** `unitPrice` is above 0. */
export function fillQuantity(total: Big.BigSource, unitPrice: Big.BigSource): string {
  return new Big(total).div(unitPrice).round(3).toFixed();
}
