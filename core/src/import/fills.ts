import Big from 'big.js';
import type { QuantityUnit } from '../model';
import { fillQuantity } from '../money';
import { toLitres } from '../units';
import type { WrittenUnit } from './cells/units';
import type { RowReader } from './rowReader';

/** Any two of quantity, unit price and total give the third. */
export function fillFigures(reader: RowReader): { quantity: string | null; total: Big.BigSource | null } {
  const { facts } = reader.draft;
  const quantity = reader.number('quantity');
  const amount = reader.number('amount');
  if (quantity !== null && amount !== null) {
    const isUnitPrice =
      facts.amountMayBeUnitPrice && (reader.habits.price ?? reader.ask('price', 'amount')) === 'perUnit';
    return { quantity, total: isUnitPrice ? new Big(amount).times(quantity) : amount };
  }
  const unitPrice = new Big(reader.number('unitPrice') ?? 0).times(facts.priceIsInCents ? '0.01' : 1);
  if (quantity !== null) return { quantity, total: unitPrice.times(quantity) };
  return {
    quantity: amount !== null && unitPrice.gt(0) ? fillQuantity(amount, unitPrice) : null,
    total: amount,
  };
}

function unitOf(reader: RowReader, hasQuantity: boolean): Exclude<WrittenUnit, 'gallon'> | undefined {
  const stated = reader.statedUnit();
  if (!hasQuantity) return stated === 'gallon' ? 'L' : stated;
  return stated === 'gallon'
    ? reader.ask('gallon', 'quantity')
    : (stated ?? reader.ask('quantityUnit', 'quantity'));
}

interface Measure {
  quantity: number | null;
  quantityUnit: QuantityUnit | null;
  /** A quantity in a unit that Odomark lacks, for the note. */
  inWords?: string;
}

export function measureOf(reader: RowReader, written: string | null): Measure {
  const quantity = Number(written) || null;
  const unit = unitOf(reader, quantity !== null);
  if (unit === 'm³' || unit === 'GGE') {
    return { quantity: null, quantityUnit: null, inWords: quantity ? `${quantity} ${unit}` : undefined };
  }
  if (unit === 'usGal' || unit === 'ukGal')
    return { quantity: quantity && toLitres(quantity, unit), quantityUnit: 'L' };
  return { quantity, quantityUnit: unit ?? null };
}

export function isFullTank(reader: RowReader): boolean {
  const partial = reader.flag('partial');
  const marked = reader.flag('full') ?? (partial === null ? null : !partial);
  return marked ?? reader.draft.facts.unmarkedIsFull ?? reader.ask('tanks', 'quantity') === 'full';
}
