import { toKm } from '../units';
import { currencyIn, isCurrencySign } from './cells/currencies';
import { dayOf, splitDate, type DateOrder, type WrittenDate } from './cells/dates';
import { readFlag } from './cells/flags';
import { doubtfulMark, isBlank, numberValue, splitNumber } from './cells/numbers';
import { distanceUnitIn, quantityUnitIn, type WrittenUnit } from './cells/units';
import type { Draft } from './drafts';
import type { Habits, NumberField } from './habits';
import type { RowFault } from './messages/faults';
import type { Answer, Interview, QuestionName } from './questions';
import type { Field } from './sources/source';

/** Words beside a number must be its unit. `about 12` and `12k` are not taken for 12. */
function labelFits(field: NumberField, label: string): boolean {
  if (field === 'amount' || field === 'unitPrice') return isCurrencySign(label.replace(/\s*\/.*/, ''));
  return (field === 'quantity' ? quantityUnitIn(label) : distanceUnitIn(label)) !== undefined;
}

/** Reads one row's cells as values. A cell that cannot be read gives null, and the first such is the row's fault. */
export class RowReader {
  readonly draft: Draft;
  readonly habits: Habits;
  fault: RowFault | undefined;
  private readonly interview: Interview;
  private readonly labels: Partial<Record<NumberField, string>> = {};

  constructor(draft: Draft, habits: Habits, interview: Interview) {
    this.draft = draft;
    this.habits = habits;
    this.interview = interview;
  }

  fail(reason: RowFault['reason'], value?: string): null {
    this.fault ??= { reason, value };
    return null;
  }

  ask<Name extends QuestionName>(name: Name, about: Field): Answer<Name> {
    return this.interview.ask(name, this.draft.line, this.draft[about]);
  }

  day(field: 'date' | 'startDate'): string | null {
    const cell = this.draft[field];
    if (!cell) return field === 'date' ? this.fail('noDate') : null;
    const date = splitDate(cell);
    return (date && dayOf(date, this.orderOf(date, field))) ?? this.fail('badDate', cell);
  }

  /** Plain decimal text. */
  number(field: NumberField): string | null {
    const cell = this.draft[field];
    if (!cell || isBlank(cell)) return null;
    const number = splitNumber(cell);
    if (!number || (number.label && !labelFits(field, number.label))) return this.fail('badNumber', cell);
    this.labels[field] = number.label;
    const mark =
      this.habits.decimalMarks[field] ?? (doubtfulMark(number) ? this.ask('decimalMark', field) : '.');
    return numberValue(number, mark) ?? this.fail('badNumber', cell);
  }

  km(field: 'odometer' | 'trip' | 'repeatDistance'): number | null {
    const written = this.number(field);
    if (written === null) return null;
    const distance = Number(written);
    if (distance === 0) return 0;
    const unit =
      distanceUnitIn(this.labels[field]) ?? this.draft.facts.distanceUnit ?? this.ask('distanceUnit', field);
    return unit === 'km' ? distance : toKm(distance, unit);
  }

  flag(field: 'full' | 'partial' | 'missed' | 'linked'): boolean | null {
    const cell = this.draft[field];
    const flag = cell ? readFlag(cell) : null;
    return flag === undefined ? this.fail('badFlag', cell) : flag;
  }

  /** The unit that the file gives the quantity, which has been read already. */
  statedUnit(): WrittenUnit | undefined {
    const { unit, fuelKind, facts } = this.draft;
    if (fuelKind === 'electricity') return 'kWh';
    const ofRow = quantityUnitIn(this.labels.quantity) ?? quantityUnitIn(unit);
    // A heading in litres speaks for the liquid fuels only.
    return ofRow ?? (fuelKind === 'gas' && (facts.quantityUnit ?? 'L') === 'L' ? 'kg' : facts.quantityUnit);
  }

  /** The currency of the amounts, which have been read already. */
  currency(): string {
    const { currency: cell = '', facts } = this.draft;
    const ofColumn = /^[a-z]{3}$/i.test(cell) ? cell.toUpperCase() : currencyIn(cell);
    if (cell && !ofColumn && !isCurrencySign(cell)) this.fail('badCurrency', cell);
    const label = this.labels.amount || this.labels.unitPrice;
    return ofColumn ?? currencyIn(label) ?? facts.currency ?? this.ask('currency', 'amount');
  }

  private orderOf({ first, second, order, joiner = '' }: WrittenDate, field: Field): DateOrder {
    if (first === second) return 'dayFirst';
    return order ?? this.habits.dateOrders[joiner] ?? this.ask('dateOrder', field);
  }
}
