import { newEntrySchemas, type DocumentFields, type Vehicle } from '@odomark/core';
import type { Format } from '../../../format';
import { formNumbers } from '../formNumbers';
import { textOrNull } from '../records/draft';

export interface DocumentValues extends Pick<DocumentFields, 'type' | 'startDate' | 'reminderDaysBefore'> {
  provider: string;
  number: string;
  expiryDate: string | null;
  /** A lead time that is not among those offered, as typed. */
  otherLead: string;
}

export function blankDocument(vehicle: Vehicle): DocumentFields {
  const defaults = newEntrySchemas.documents.omit({ expiryDate: true });
  return { ...defaults.parse({ vehicleId: vehicle.id, type: 'insurance' }), expiryDate: '' };
}

export function toDocumentValues(fields: DocumentFields): DocumentValues {
  const { type, startDate, reminderDaysBefore } = fields;
  return {
    type,
    provider: fields.provider ?? '',
    number: fields.number ?? '',
    startDate,
    expiryDate: fields.expiryDate || null,
    reminderDaysBefore,
    otherLead: '',
  };
}

/** Longest first, each once. */
export function orderedLeads(leads: readonly number[]): number[] {
  return [...new Set(leads)].sort((a, b) => b - a);
}

export function chosenLeads(
  { reminderDaysBefore, otherLead }: Pick<DocumentValues, 'reminderDaysBefore' | 'otherLead'>,
  format: Format,
): number[] {
  const typed = formNumbers(format).whole.read(otherLead);
  return typed === null ? reminderDaysBefore : orderedLeads([...reminderDaysBefore, typed]);
}

export function toDocumentFields(
  values: DocumentValues,
  before: DocumentFields,
  format: Format,
): DocumentFields {
  const { type, startDate } = values;
  return {
    ...before,
    type,
    provider: textOrNull(values.provider),
    number: textOrNull(values.number),
    startDate,
    expiryDate: values.expiryDate ?? '',
    reminderDaysBefore: chosenLeads(values, format),
  };
}
