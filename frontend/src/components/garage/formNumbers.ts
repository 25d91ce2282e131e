import {
  currencyDecimals,
  fromKm,
  fromStoredQuantity,
  parseTypedNumber,
  roundAmount,
  toKm,
  toStoredQuantity,
  type QuantityUnit,
} from '@odomark/core';
import type { Format } from '../../format';

/** How one kind of number goes into a form's field and comes back out. */
interface FormNumber<Stored> {
  /** For `NumberField`, so that it judges the text as `read` does. */
  decimals: number;
  show(stored: Stored | null): string;
  /** Text that still shows `before` gives exactly `before`, so rounding and conversion cannot move it. */
  read(text: string, before?: Stored | null): Stored | null;
}

interface FormNumbers {
  whole: FormNumber<number>;
  distance: FormNumber<number>;
  quantity(unit: QuantityUnit): FormNumber<number>;
  amount(currency: string): FormNumber<string>;
}

export function formNumbers({ decimalMark, editable, units }: Format): FormNumbers {
  function formNumber<Stored>(
    decimals: number,
    toShown: (stored: Stored) => number | string,
    toStored: (typed: string) => Stored,
  ): FormNumber<Stored> {
    const show = (stored: Stored | null): string => (stored === null ? '' : editable(toShown(stored)));
    function read(text: string, before: Stored | null = null): Stored | null {
      if (text === show(before)) return before;
      const { value } = parseTypedNumber(text, { decimalMark, decimals });
      return value ? toStored(value) : null;
    }
    return { decimals, show, read };
  }

  return {
    whole: formNumber<number>(0, Number, Number),
    distance: formNumber<number>(
      1,
      (km) => Number(fromKm(km, units.distanceUnit).toFixed(2)),
      (typed) => toKm(Number(typed), units.distanceUnit),
    ),
    quantity: (unit) =>
      formNumber<number>(
        3,
        (stored) => fromStoredQuantity(stored, unit, units.volumeUnit),
        (typed) => toStoredQuantity(Number(typed), unit, units.volumeUnit),
      ),
    amount: (currency) =>
      formNumber<string>(
        currencyDecimals(currency),
        (amount) => amount && roundAmount(amount, currency),
        String,
      ),
  };
}
