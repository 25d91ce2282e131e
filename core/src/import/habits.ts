import type { DecimalMark } from '../money';
import { mapInSteps, type Steps } from '../steps';
import { splitDate, type DateOrder } from './cells/dates';
import { doubtfulMark, numberValue, otherMark, provenMark, splitNumber } from './cells/numbers';
import type { Draft } from './drafts';
import type { Answer } from './questions';
import type { Layout } from './sources/source';

const NUMBER_FIELDS = [
  'amount',
  'unitPrice',
  'quantity',
  'odometer',
  'trip',
  'repeatDistance',
  'repeatMonths',
] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

/** How a file writes things, as far as the whole of it shows. Undefined is left for the user to say. */
export interface Habits {
  decimalMarks: Partial<Record<NumberField, DecimalMark>>;
  /** By what joins the date's numbers, since a spreadsheet may have respelt only some of them. */
  dateOrders: Record<string, DateOrder | undefined>;
  price: Answer<'price'> | undefined;
}

/** What has been seen, by subject. A subject is settled only if all that was seen of it agrees. */
class Evidence<Finding> {
  private readonly findings = new Map<string, Set<Finding>>();

  add(subject: string, finding: Finding | undefined): void {
    if (finding) this.findings.set(subject, (this.findings.get(subject) ?? new Set<Finding>()).add(finding));
  }

  /** Goes by the first of the subjects of which anything was seen. */
  verdict(...subjects: string[]): Finding | undefined {
    const seen = subjects.map((subject) => this.findings.get(subject)).find(Boolean);
    return seen?.size === 1 ? [...seen][0] : undefined;
  }
}

function weighMarks(draft: Draft, marks: Evidence<DecimalMark>): void {
  for (const field of NUMBER_FIELDS) {
    const cell = draft[field];
    const number = cell && splitNumber(cell);
    if (!number) continue;
    const proven = provenMark(number);
    marks.add(field, proven);
    marks.add('file', proven);
    // Nobody buys thousands of litres, or reads an odometer to the metre.
    const doubtful = proven ? undefined : doubtfulMark(number);
    if (!doubtful || (field !== 'quantity' && field !== 'odometer')) continue;
    const sensible = field === 'quantity' ? doubtful : otherMark(doubtful);
    marks.add(`sense of ${field}`, sensible);
    marks.add('sense', sensible);
  }
}

function markOf(
  field: NumberField,
  marks: Evidence<DecimalMark>,
  isOwnExport: boolean,
): DecimalMark | undefined {
  const bySense = marks.verdict(`sense of ${field}`);
  // Only our own export, which converts miles, has readings with three decimals.
  if (field === 'odometer' && !isOwnExport) return marks.verdict(field) ?? bySense;
  return marks.verdict(field, 'file', 'stated', 'sense') ?? bySense;
}

/** How much values change from one row to the next, whatever their size. */
function restlessness(values: number[]): number {
  return values.reduce(
    (sum, value, index) => sum + Math.abs(Math.log(value / (values[index - 1] ?? value))),
    0,
  );
}

/** A column headed only "Price" holds totals if it follows the quantity, and unit prices if it holds steady. */
function priceKind(drafts: Draft[], marks: Habits['decimalMarks']): Habits['price'] {
  const valueOf = (draft: Draft, field: NumberField): string | undefined => {
    const number = splitNumber(draft[field] ?? '');
    return number && (marks[field] || !doubtfulMark(number))
      ? numberValue(number, marks[field] ?? '.')
      : undefined;
  };
  const fills = drafts
    .filter((draft) => draft.facts.amountMayBeUnitPrice)
    .map((draft) => ({
      price: Number(valueOf(draft, 'amount')),
      quantity: Number(valueOf(draft, 'quantity')),
    }))
    .filter(({ price, quantity }) => price > 0 && quantity > 0);
  if (fills.length < 3) return undefined;
  const asUnitPrice = restlessness(fills.map(({ price }) => price));
  const asTotal = restlessness(fills.map(({ price, quantity }) => price / quantity));
  if (asTotal * 2 < asUnitPrice) return 'total';
  // Totals hold steady too for someone who always pays the same, but those are round, and larger.
  const likePumpPrices = fills.filter(({ price, quantity }) => price % 1 !== 0 && price < quantity);
  return asUnitPrice * 2 < asTotal && likePumpPrices.length > fills.length * 0.8 ? 'perUnit' : undefined;
}

export function* habitsOf(drafts: Draft[], layout: Layout): Steps<Habits> {
  const marks = new Evidence<DecimalMark>();
  const orders = new Evidence<DateOrder>();
  marks.add('stated', layout.decimalMark);
  orders.add('stated', layout.dateOrder);
  // No country writes the month first between dots.
  orders.add('custom of .', 'dayFirst');

  yield* mapInSteps(drafts, (draft) => {
    if (draft.fault) return;
    weighMarks(draft, marks);
    for (const cell of [draft.date, draft.startDate]) {
      const date = cell ? splitDate(cell) : undefined;
      if (date?.joiner) orders.add(date.joiner, date.order);
    }
  });

  const decimalMarks = Object.fromEntries(
    NUMBER_FIELDS.map((field) => [field, markOf(field, marks, layout.source === 'odomark')]),
  );
  const dateOrders = Object.fromEntries(
    [...'./-'].map((joiner) => [joiner, orders.verdict(joiner, 'stated', `custom of ${joiner}`)]),
  );
  return { decimalMarks, dateOrders, price: priceKind(drafts, decimalMarks) };
}
