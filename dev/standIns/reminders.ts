import type { Reminder, ReminderPermission, ReminderScheduler } from '@odomark/frontend/src/device/reminders';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Notifications {
  permission: ReminderPermission;
  scheduled: Reminder[];
}

/** What a phone's system would hold, and so outlives a reload. The dev panel shows it. */
export const useNotifications = create<Notifications>()(
  persist((): Notifications => ({ permission: 'unasked', scheduled: [] }), { name: 'dev.notifications' }),
);

const tapListeners = new Set<(documentId: string) => void>();

export function tapReminder({ documentId }: Reminder): void {
  for (const listener of tapListeners) listener(documentId);
}

function replace(id: string, replacements: Reminder[]): Promise<void> {
  useNotifications.setState(({ scheduled }) => ({
    scheduled: [...scheduled.filter((held) => held.id !== id), ...replacements].sort((a, b) => a.at - b.at),
  }));
  return Promise.resolve();
}

export const browserReminders: ReminderScheduler = {
  nameChannel: () => Promise.resolve(),
  permission: () => Promise.resolve(useNotifications.getState().permission),
  requestPermission() {
    if (useNotifications.getState().permission === 'unasked')
      useNotifications.setState({ permission: 'granted' });
    return browserReminders.permission();
  },
  scheduled: () => Promise.resolve(useNotifications.getState().scheduled),
  schedule: (reminder) => replace(reminder.id, [reminder]),
  cancel: (id) => replace(id, []),
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
