import Big from 'big.js';
import type { QuantityUnit } from '../model';

// Pumps and chargers quote these in pence or cents: 141.9 a litre, 39 a kWh.
const QUOTED_IN_CENTS = new Set(['AUD', 'CAD', 'CHF', 'EUR', 'GBP', 'NZD', 'USD']);

/** No real price in those currencies reaches this. `L` covers gallons too. */
const CEILINGS: Record<QuantityUnit, number> = { L: 20, kWh: 5, kg: 50 };

/** A typed price that can only be in pence or cents, in pounds, euros or dollars. Null for any other. */
export function priceFromCents(price: string, currency: string, unit: QuantityUnit): string | null {
  const inCents = QUOTED_IN_CENTS.has(currency) && Number(price) >= CEILINGS[unit];
  return inCents ? new Big(price).div(100).toFixed() : null;
}
