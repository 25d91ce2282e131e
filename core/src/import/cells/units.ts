import type { DistanceUnit, QuantityUnit, VolumeUnit } from '../../model';
import { wordsOf } from './words';

/** `gallon` is one of either size. Odomark has no unit for cubic metres or gallon equivalents of gas. */
export type WrittenUnit = VolumeUnit | QuantityUnit | 'gallon' | 'm³' | 'GGE';

const QUANTITY_WORDS: [WrittenUnit, RegExp][] = [
  ['kWh', /kwh|квт/],
  ['kg', /\b(kg|kilos?|kilogram\w*)\b|кг/],
  ['m³', /\bm3\b|м3/],
  ['GGE', /\bgge\b/],
  ['usGal', /\bu ?s ?gal|\bgal\w* us\b/],
  ['ukGal', /\b(uk|imp\w*) ?gal|\bgal\w* (uk|imp)/],
  ['gallon', /\bgal(s|lon\w*|on\w*|ao|oes)?\b/],
  ['L', /\b(l|lt|ltrs?|lit(re|er|ro|ri|ry)\w?)\b|(^| )л( |$)/],
];

export function quantityUnitIn(text: string = ''): WrittenUnit | undefined {
  const words = text && wordsOf(text);
  return words ? QUANTITY_WORDS.find(([, pattern]) => pattern.test(words))?.[0] : undefined;
}

export function distanceUnitIn(text: string = ''): DistanceUnit | undefined {
  const words = text && wordsOf(text);
  if (/\b(mi|miles?|meilen|millas|milhas|mpg)\b/.test(words)) return 'mi';
  return /kms?\b|kilomet|км/.test(words) ? 'km' : undefined;
}
