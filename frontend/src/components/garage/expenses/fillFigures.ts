import {
  currencyDecimals,
  fillQuantity,
  fillTotal,
  fillUnitPrice,
  parseTypedNumber,
  priceFromCents,
  type QuantityUnit,
} from '@odomark/core';
import type { Format } from '../../../format';

/** In the order in which they give way: consumption rests on the quantity, so a typed one is never replaced. */
const FIGURES = ['unitPrice', 'amount', 'quantity'] as const;

export type Figure = (typeof FIGURES)[number];
type TypedFill = Record<Figure | 'currency', string> & { quantityUnit: QuantityUnit };

export function figureDecimals(figure: Figure, currency: string): number {
  if (figure === 'quantity') return 3;
  return currencyDecimals(currency) + (figure === 'unitPrice' ? 1 : 0);
}

/** The figure that follows an edit: the one already worked out, or else an empty one. */
export function followerOf(edited: Figure, fill: TypedFill, workedOut: Figure | null): Figure {
  const others = FIGURES.filter((figure) => figure !== edited) as [Figure, Figure];
  return (
    others.find((figure) => figure === workedOut) ?? others.find((figure) => fill[figure] === '') ?? others[0]
  );
}

function read(figure: Figure, fill: TypedFill, { decimalMark }: Format): string | null {
  const decimals = figureDecimals(figure, fill.currency);
  const { value } = parseTypedNumber(fill[figure], { decimalMark, decimals });
  return value && Number(value) > 0 ? value : null;
}

/** What the price comes to, where it was typed in pence or cents. */
export function convertedPrice(fill: TypedFill, format: Format): string | null {
  const price = read('unitPrice', fill, format);
  return price && priceFromCents(price, fill.currency, fill.quantityUnit);
}

/** One figure from the other two, as text for its field. Empty until both are numbers above 0. */
export function workOut(figure: Figure, fill: TypedFill, format: Format): string {
  const { currency } = fill;
  const { editable } = format;
  const unitPrice = convertedPrice(fill, format) ?? read('unitPrice', fill, format);
  const amount = read('amount', fill, format);
  const quantity = read('quantity', fill, format);
  if (figure === 'amount' && quantity && unitPrice) return editable(fillTotal(quantity, unitPrice, currency));
  if (figure === 'unitPrice' && amount && quantity)
    return editable(fillUnitPrice(amount, quantity, currency));
  if (figure === 'quantity' && amount && unitPrice) return editable(fillQuantity(amount, unitPrice));
  return '';
}
