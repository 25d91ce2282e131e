import { Mutex } from 'async-mutex';
import type { Reminder } from '../device/reminders';
import { services } from '../device/services';
import { t } from '../i18n';

function isAmong(reminders: readonly Reminder[], { id, at, title, body }: Reminder): boolean {
  return reminders.some(
    (other) => other.id === id && other.at === at && other.title === title && other.body === body,
  );
}

async function bringInLine(wanted: readonly Reminder[]): Promise<void> {
  const { reminders } = services();
  const held = await reminders.scheduled();
  // Cancelling comes first, to stay under iOS's cap throughout.
  for (const reminder of held) if (!isAmong(wanted, reminder)) await reminders.cancel(reminder.id);
  const missing = wanted.filter((reminder) => !isAmong(held, reminder));
  if (missing.length > 0) await reminders.nameChannel(t('documents.notification.channel'));
  for (const reminder of missing) await reminders.schedule(reminder);
}

const lock = new Mutex();

/** Makes the system hold exactly these reminders. Runs take turns, so the last call has the last word. */
export function reconcile(wanted: readonly Reminder[]): Promise<void> {
  return lock.runExclusive(() => bringInLine(wanted));
}
