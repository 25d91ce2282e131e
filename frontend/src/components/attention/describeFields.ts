import type { EntryFields, ProfileFields } from '@odomark/core';
import type { Format } from '../../format';
import type { Translate } from '../../i18n';
import type { attention } from '../../i18n/en/attention';
import type { AttentionItem } from '../../store/attention';

type FieldName = keyof typeof attention.field;
type Wording = Partial<Record<FieldName, string | boolean | null>>;
type SubjectFields = EntryFields & { profile: ProfileFields };
type Describers = {
  [Subject in keyof SubjectFields]: (
    fields: Partial<SubjectFields[Subject]>,
    t: Translate,
    format: Format,
  ) => Wording;
};

interface FieldLine {
  name: FieldName;
  label: string;
  value: string;
}

/** What tells one entry from another. Shown even where an edit left it alone. */
const IDENTIFYING: readonly FieldName[] = [
  'name',
  'title',
  'category',
  'type',
  'date',
  'amount',
  'expiryDate',
];

function worded<Value>(value: Value | null | undefined, word: (value: Value) => string): string | null {
  return value === null || value === undefined ? null : word(value);
}

const DESCRIBERS: Describers = {
  vehicles: (fields, t, format) => ({
    name: fields.name,
    kind: fields.kind && t(`common.vehicleKind.${fields.kind}`),
    make: fields.make,
    model: fields.model,
    year: worded(fields.year, String),
    plate: fields.plate,
    fuelType: fields.fuelType && t(`common.fuelType.${fields.fuelType}`),
    odometerKm: worded(fields.odometerKm, (km) => format.odometer(km).text),
    profileVisibility: fields.profileVisibility && t(`common.visibility.${fields.profileVisibility}`),
  }),
  routes: (fields, t, format) => ({
    title: fields.title,
    visibility: fields.visibility && t(`common.visibility.${fields.visibility}`),
    protectionOn: fields.protectionOn,
    protectionRadiusM: worded(fields.protectionRadiusM, (metres) => format.distance(metres).text),
  }),
  expenses: ({ currency, quantityUnit, ...fields }, t, format) => ({
    category: fields.category && t(`common.expenseCategory.${fields.category}`),
    date: worded(fields.date, format.day),
    amount: fields.amount && currency ? format.money(fields.amount, currency) : fields.amount,
    quantity: worded(fields.quantity, (quantity) => format.quantity(quantity, quantityUnit ?? 'L').text),
    odometerKm: worded(fields.odometerKm, (km) => format.odometer(km).text),
    fullTank: fields.fullTank,
    missedFill: fields.missedFill,
    station: fields.station,
    note: fields.note,
  }),
  maintenance: ({ currency, ...fields }, t, format) => ({
    type: fields.type && t(`common.maintenanceType.${fields.type}`),
    date: worded(fields.date, format.day),
    description: fields.description,
    odometerKm: worded(fields.odometerKm, (km) => format.odometer(km).text),
    cost: fields.cost && currency ? format.money(fields.cost, currency) : fields.cost,
    expenseId: Boolean(fields.expenseId),
    workshop: fields.workshop,
    repeatKm: worded(fields.repeatKm, (km) => format.odometer(km).text),
    repeatMonths: worded(fields.repeatMonths, String),
  }),
  documents: (fields, t, format) => ({
    type: fields.type && t(`common.documentType.${fields.type}`),
    provider: fields.provider,
    number: fields.number,
    startDate: worded(fields.startDate, format.day),
    expiryDate: worded(fields.expiryDate, format.day),
    reminderDaysBefore: fields.reminderDaysBefore?.join(', '),
  }),
  profile: (fields, t) => ({
    username: fields.username,
    units: fields.units && t(`common.unitSystem.${fields.units}`),
    distanceUnit: fields.distanceUnit && t(`common.distanceUnit.${fields.distanceUnit}`),
    volumeUnit: fields.volumeUnit && t(`common.volumeUnit.${fields.volumeUnit}`),
    economyUnit: fields.economyUnit && t(`common.economyUnit.${fields.economyUnit}`),
    energyEconomyUnit: fields.energyEconomyUnit && t(`common.energyEconomyUnit.${fields.energyEconomyUnit}`),
    defaultVisibility: fields.defaultVisibility && t(`common.visibility.${fields.defaultVisibility}`),
    language: t(fields.language ? `common.language.${fields.language}` : 'profile.language.device'),
  }),
};

/** All that a new entry holds. Of an edit or a deletion, what it changed and what identifies the entry. */
export function describeFields(
  { subject, action, fields, changed }: Pick<AttentionItem, 'subject' | 'action' | 'fields' | 'changed'>,
  t: Translate,
  format: Format,
): FieldLine[] {
  if (subject === 'photo' || subject === 'unreadable') return [];
  const wording = DESCRIBERS[subject](fields, t, format);
  return (Object.keys(wording) as FieldName[])
    .filter((name) =>
      action === 'create'
        ? wording[name]
        : changed.includes(name) || (IDENTIFYING.includes(name) && wording[name]),
    )
    .map((name) => {
      const words = wording[name];
      const value = typeof words === 'boolean' ? t(words ? 'attention.yes' : 'attention.no') : words || '—';
      return { name, label: t(`attention.field.${name}`), value };
    });
}
