import { looksLikeDate, splitDate } from '../cells/dates';
import { readFlag } from '../cells/flags';
import { isBlank, splitNumber } from '../cells/numbers';
import { wordsOf } from '../cells/words';
import type { Row } from '../csv/rows';
import type { ImportColumns, ImportField } from './source';

/** A heading that could mean a total or a unit price. */
const PRICE = /price|prix|preis/;
const TOTAL = /total|cost|cout|montant|depense|betrag|kosten|summe|gesamt|ausgabe|paid|spent|paye|bezahlt/;
/** Figures worked out from other columns, and dates other than the entry's. */
const DERIVED =
  /consumption|conso\b|consomm|verbrauch|econom|efficien|mpg|100 ?km|\b(per|pro|par|au|je) (km|kilomet|mi)|(km|miles?) per|average|moyen|schnitt|[ck]umul|running|since|\btrip|tages|teil km|parcouru|gefahren|driven|\bnext\b|\bdue\b|created|updated|\b(vat|tva|mwst)$/;

type Fits = (values: string[]) => boolean;

function mostly(test: (value: string) => unknown): Fits {
  return (values) => values.filter(test).length * 2 >= values.length;
}

const areDates = mostly(splitDate);
const areNumbers = mostly((value) => /^\W{0,3}\d/.test(value) && splitNumber(value));
const areAmounts = mostly((value) => isBlank(value) || splitNumber(value));
const areFlags = mostly((value) => readFlag(value) !== undefined);

const FURTHEST_TRIP = 2000;

/** Readings are beyond the range of any tank or, on a new vehicle, grow steeply. Distances between fills do neither. */
function areReadings(values: string[]): boolean {
  const wholeOf = (value: string): number => Number(value.replace(/[.,]\d\d?\D*$|\D/g, ''));
  if (mostly((value) => wholeOf(value) > FURTHEST_TRIP)(values)) return true;
  const numbers = values.map(wholeOf);
  const directions = numbers.slice(1).map((number, index) => Math.sign(number - (numbers[index] ?? 0)));
  return (
    directions.length > 1 && new Set(directions).size === 1 && Math.max(...numbers) > 4 * Math.min(...numbers)
  );
}

/** A column takes the first rule that fits it, and a field takes the column with the earliest rule. */
const RULES: [field: ImportField | null, heading: RegExp, fits?: Fits][] = [
  ['missed', /\bmiss|oubli|manque|vergess|verpasst/, areFlags],
  ['amount', /(total|montant|betrag).* (incl?|inkl|avec)\b/],
  [null, DERIVED],
  ['date', /date|datum|\bdata\b|fecha/],
  ['date', /\b(day|jour|tag|when|time|timestamp|zeitpunkt)\b/, areDates],
  [
    'unitPrice',
    /\b(per|pro|par|au|du|je) (us |uk )?(l\b|lit|ltr|gal|kwh|kg|unit)|(unit|lit(re|er)|gallon|kwh) ?(price|cost|preis)|einzelpreis|unitaire|\bpp[lg]\b/,
  ],
  ['partial', /partial|partiel|teil/, areFlags],
  ['full', /full|filled|plein|voll/, areFlags],
  ['odometer', /\bodo|compteur|tacho|(km|kilometer|zahler) ?stand/],
  ['odometer', /mileage|kilomet|distan|strecke|laufleistung|\b(kms?|miles|reading)\b/, areReadings],
  ['currency', /currency|devise|monnaie|wahrung/],
  ['unit', /^(quantity |fuel )?(unit|unite|einheit)$/],
  ['quantity', /quantit|qty|volum|menge|lit(re|er)|gallon|kwh|\b(l|ltrs?|gals?|kg)$/],
  ['fuel', /fuel ?(type|grade)|type (of fuel|de carburant)|kraftstoff(art|sorte)|sorte$|^grade$/],
  ['category', /[ck]ategor|kostenart|rubrique/],
  ['category', /^(expense |cost |entry |record |service )?(type|typ|art|kind|nature)( of| de| der|$)/],
  ['amount', /total|gesamt|montant|betrag/],
  ['amount', TOTAL, areAmounts],
  ['amount', /amount|^(€|£|eur|euros?|usd|gbp|chf|sum|value)$/],
  ['unitPrice', PRICE],
  ['place', /station|tankstelle|garage|workshop|werkstatt|atelier|vendor|shop|enseigne/],
  ['place', /location|place|where|lieu|\bort\b|brand/],
  [
    'quantity',
    /^(fuel|gas|petrol|diesel|carburant|essence|gazole|kraftstoff|sprit|benzin|getankt)\b/,
    areNumbers,
  ],
  ['fuel', /^(fuel|carburant|kraftstoff)$/],
  [
    'vehicle',
    /^(vehicle|car|bike|vehicule|voiture|fahrzeug|auto|kennzeichen|plate|immatriculation)( ?name)?$/,
  ],
  [
    'title',
    /descri|title|titre|libelle|objet|beschreibung|bezeichnung|\b(item|work|service|details?|travaux|arbeit\w*)\b/,
  ],
  ['note', /note|notiz/],
  ['note', /comment|remar|memo|bemerkung|kommentar/],
];

export function headingWords(heading: string = ''): string {
  return wordsOf(heading.replace(/([a-z]{2})([A-Z])/g, '$1 $2').replaceAll('/', ' per '));
}

export function isBarePrice(heading: string | undefined): boolean {
  const words = headingWords(heading);
  return RULES.find(([, pattern]) => pattern.test(words))?.[1] === PRICE;
}

/** Maps headings in English, French or German to fields. `sample` is some of the rows beneath them. */
export function guessColumns(header: string[], sample: Row[]): ImportColumns {
  const valuesOf = (column: number): string[] =>
    sample.map(({ cells }) => cells[column] ?? '').filter(Boolean);
  const ranks = header.map((heading, column) => {
    const words = headingWords(heading);
    return RULES.findIndex(([, pattern, fits]) => pattern.test(words) && (fits?.(valuesOf(column)) ?? true));
  });

  const columns: ImportColumns = {};
  for (const [rank, [field]] of RULES.entries()) {
    if (field && ranks.includes(rank)) columns[field] ??= ranks.indexOf(rank);
  }
  if (columns.amount === undefined && isBarePrice(header[columns.unitPrice ?? -1])) {
    columns.amount = columns.unitPrice;
    delete columns.unitPrice;
  }
  // Beside a cost, a bare "Amount" is how much was bought.
  const spare = header.findIndex(
    (heading, column) => headingWords(heading) === 'amount' && column !== columns.amount,
  );
  if (spare >= 0) columns.quantity ??= spare;
  const dated = ranks.findIndex((rank, column) => rank < 0 && valuesOf(column).some(looksLikeDate));
  return dated < 0 ? columns : { date: dated, ...columns };
}
