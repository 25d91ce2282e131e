import { DISTANCE_UNITS, VOLUME_UNITS } from '../model';

/** What a file can leave open, in the order in which it is asked. Vehicles and currencies have no fixed list. */
export const IMPORT_CHOICES = {
  vehicle: [''] as [string],
  dateOrder: ['dayFirst', 'monthFirst'],
  decimalMark: ['.', ','],
  price: ['total', 'perUnit'],
  distanceUnit: DISTANCE_UNITS,
  quantityUnit: [...VOLUME_UNITS, 'kWh', 'kg'],
  gallon: ['usGal', 'ukGal'],
  currency: ['EUR'] as [string],
  tanks: ['full', 'partial'],
} as const;

export type QuestionName = keyof typeof IMPORT_CHOICES;
export type Answer<Name extends QuestionName> = (typeof IMPORT_CHOICES)[Name][number];
export type ImportAnswers = { [Name in QuestionName]?: Answer<Name> };

/** `example` is the first cell that raised the question, on `line`. */
export interface ImportQuestion {
  name: QuestionName;
  line: number;
  example: string;
}

/** Hands out the user's answers and notes which were needed, so that nothing is asked that changes nothing. */
export class Interview {
  private readonly answers: ImportAnswers;
  private readonly asked = new Map<string, ImportQuestion>();

  constructor(answers: ImportAnswers) {
    this.answers = answers;
  }

  /** Without an answer, the first choice stands in, so that reading goes on and finds the other questions. */
  ask<Name extends QuestionName>(name: Name, line: number, example: string = ''): Answer<Name> {
    if (!this.asked.has(name)) this.asked.set(name, { name, line, example });
    return this.answers[name] ?? IMPORT_CHOICES[name][0];
  }

  questions(): ImportQuestion[] {
    return Object.keys(IMPORT_CHOICES).flatMap((name) => this.asked.get(name) ?? []);
  }
}
