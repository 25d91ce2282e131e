import type { VehicleDocument } from '@odomark/core';
import type { Format } from '../../../format';
import { dotted } from '../../../format/words';
import type { Translate } from '../../../i18n';
import type { Detail } from '../records/RecordDetails';

export function leadText(days: number, t: Translate): string {
  return days === 0 ? t('documents.leads.sameDay') : t('documents.leads.days', { count: days });
}

export function describeDocument(document: VehicleDocument, t: Translate, format: Format): Detail[] {
  return [
    [t('garage.record.type'), t(`common.documentType.${document.type}`)],
    [t('documents.field.provider'), document.provider],
    [t('documents.field.number'), document.number],
    [t('documents.field.startDate'), document.startDate && format.day(document.startDate)],
    [t('documents.field.expiryDate'), format.day(document.expiryDate)],
    [t('documents.leads.title'), dotted(...document.reminderDaysBefore.map((days) => leadText(days, t)))],
  ];
}
