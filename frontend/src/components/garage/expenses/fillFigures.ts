import { currencyDecimals, fillQuantity, fillTotal, fillUnitPrice, parseTypedNumber } from '@odomark/core';
import type { Format } from '../../../format';

/** In the order in which they give way: consumption rests on the quantity, so a typed one is never replaced. */
const FIGURES = ['unitPrice', 'amount', 'quantity'] as const;

export type Figure = (typeof FIGURES)[number];
type TypedFill = Record<Figure | 'currency', string>;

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

/** One figure from the other two, as text for its field. Empty until both are numbers above 0. */
export function workOut(figure: Figure, fill: TypedFill, { decimalMark, editable }: Format): string {
  const { currency } = fill;
  const [unitPrice, amount, quantity] = FIGURES.map((name) => {
    const { value } = parseTypedNumber(fill[name], { decimalMark, decimals: figureDecimals(name, currency) });
    return Number(value) > 0 ? value : null;
  });
  if (figure === 'amount' && quantity && unitPrice) return editable(fillTotal(quantity, unitPrice, currency));
  if (figure === 'unitPrice' && amount && quantity)
    return editable(fillUnitPrice(amount, quantity, currency));
  if (figure === 'quantity' && amount && unitPrice) return editable(fillQuantity(amount, unitPrice));
  return '';
}
