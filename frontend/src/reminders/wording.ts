import { reminderSchedule, type DocumentFields, type Vehicle, type VehicleDocument } from '@odomark/core';
import type { Reminder } from '../device/reminders';
import type { Format } from '../format';
import type { Translate } from '../i18n';

export function documentName({ type, provider }: DocumentFields, t: Translate): string {
  return type === 'other' ? (provider ?? t('documents.title')) : t(`common.documentType.${type}`);
}

/** These show on a locked screen, so they hold neither the plate nor the document's number. */
export function wordedReminders(
  documents: readonly VehicleDocument[],
  vehicles: readonly Vehicle[],
  t: Translate,
  format: Format,
): Reminder[] {
  const names = new Map(vehicles.map(({ id, name }) => [id, name]));
  return reminderSchedule(documents, Date.now()).map(({ id, document, daysBefore, at }) => ({
    id,
    documentId: document.id,
    at,
    title: t(daysBefore === 0 ? 'documents.notification.today' : 'documents.notification.ahead', {
      document: documentName(document, t),
      count: daysBefore,
    }),
    body: t('documents.notification.body', {
      vehicle: names.get(document.vehicleId) ?? '',
      day: format.day(document.expiryDate),
    }),
  }));
}
