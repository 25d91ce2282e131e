import type { DocumentType, ExpenseCategory, MaintenanceType } from '../../model';
import { wordsOf } from './words';

/** What a row becomes. */
export type Topic =
  | { kind: 'expenses'; category: ExpenseCategory }
  | { kind: 'maintenance'; type: MaintenanceType }
  | { kind: 'documents'; type: DocumentType };

export function expense(category: ExpenseCategory): Topic {
  return { kind: 'expenses', category };
}

export function work(type: MaintenanceType): Topic {
  return { kind: 'maintenance', type };
}

// The first match wins, so a parking fine is no parking and a tyre service is about tyres.
const COST_WORDS: [Topic, RegExp][] = [
  [
    expense('other'),
    /\bfines?\b|amende|strafzettel|bu(ss|ß)geld|multa|штраф|\btolls?\b|peage|maut|pedag|peaje|wash\b|lava(ge|do|gg)|wasch|моик|adblue|congestion/,
  ],
  [
    expense('insurance'),
    /insur|assurance|versicherung|seguro|assicuraz|verzeker|ubezpiecz|страхов|осаго|каско/,
  ],
  [
    expense('tax'),
    /\btax(es?)?\b|registration|impot|carte grise|vignette|steuer\b|zulassung|impuesto|imposto|ipva|licenciam|\bbollo|налог|регистрац/,
  ],
  [expense('parking'), /\bpark(?!ing brake)|stationnement|estacionam|aparcam|parchegg|парков|стоянк/],
  [work('tyres'), /\bt[yi]res?\b|pneu|reifen|neumatic|llanta|\bgomme|\bopon|(^| )шин/],
  [
    work('repair'),
    /repair|repar|ripara|napraw|ремонт|spare part|ersatzteil|brake|frein|brems|clutch|embrayage|kupplung/,
  ],
  [
    work('service'),
    /servi[cz]|maint|entretien|wartung|kundendienst|manuten|manteni|tagliando|revis|inspe[ck]|\b(mot|tuv|hu)\b|untersuchung|controle technique|\boil|vidange|huile|\b(motor)?ol(wechsel)?\b|oleo|aceite|olio|filt(er|r)|wiper|essuie|wischer|сервис|обслуж|техосмотр|масл|фильтр/,
  ],
];

/** The kind of cost or work that some words name. Never a fill: a fuel filter is not fuel. */
export function costTopicIn(text: string = ''): Topic | undefined {
  const words = text && wordsOf(text);
  return words ? COST_WORDS.find(([, pattern]) => pattern.test(words))?.[0] : undefined;
}

/** For a row that its source calls a service, whatever its words suggest. */
export function asWork(topic: Topic | undefined): Topic {
  return topic?.kind === 'maintenance' ? topic : work(topic ? 'other' : 'service');
}

/** `gas` is sold by weight. LPG is sold in litres, but goes into a tank of its own. */
export type Fuel = 'liquid' | 'lpg' | 'gas' | 'electricity' | 'adBlue';

const FUEL_WORDS: [Fuel, RegExp][] = [
  ['adBlue', /ad ?blue|\barla\b/],
  ['electricity', /ele[ckt]?tri|elektro|strom|charging|recharge|^charge$|\b(auf)?lad(en|ung)\b|электр/],
  ['lpg', /\b(lpg|gpl|glp)\b|autogas|пропан/],
  ['gas', /\b(cng|gnc|gnv)\b|erdgas|metano|hydrog|wasserstoff|метан/],
  [
    'liquid',
    /fuel|petrol|\bgas\b|gasol|diesel|gazole|essence|carburant|benzin|kraftstoff|sprit|tank|\bplein|\bfill|\b(e5|e10|e85|sp9[58])\b|unleaded/,
  ],
];

export function fuelIn(text: string = ''): Fuel | undefined {
  const words = text && wordsOf(text);
  return words ? FUEL_WORDS.find(([, pattern]) => pattern.test(words))?.[0] : undefined;
}
