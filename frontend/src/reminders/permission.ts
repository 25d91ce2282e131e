import { create } from 'zustand';
import type { ReminderPermission } from '../device/reminders';
import { services } from '../device/services';
import { t } from '../i18n';

/** Null until first read. Each reading is a new state object, even where the answer is the same. */
export const useReminderPermission = create<{ permission: ReminderPermission | null }>(() => ({
  permission: null,
}));

export async function readPermission(): Promise<void> {
  useReminderPermission.setState({ permission: await services().reminders.permission() });
}

/** Shows the system's question, unless it has been answered for good. */
export async function askForReminders(): Promise<void> {
  const { reminders } = services();
  await reminders.nameChannel(t('documents.notification.channel'));
  useReminderPermission.setState({ permission: await reminders.requestPermission() });
}
