import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import type { Reminder, ReminderPermission, ReminderScheduler } from '../reminders';

const CHANNEL_ID = 'renewals';

// The time travels with the notification, since iOS reports a date trigger as a bare interval.
const payloadSchema = z.object({ documentId: z.string(), at: z.number() });

// Android 13 reports `denied` before it has ever asked, so the status cannot tell the two apart.
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

function toReminder({ identifier, content }: Notifications.NotificationRequest): Reminder | null {
  const { data } = payloadSchema.safeParse(content.data);
  return data ? { id: identifier, title: content.title ?? '', body: content.body ?? '', ...data } : null;
}

export function createExpoReminders(): ReminderScheduler {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async nameChannel(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },

    permission: async () => toPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

    async scheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => toReminder(request) ?? []);
    },

    async schedule({ id, documentId, at, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { documentId, at } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    onTap(listener) {
      function report(response: Notifications.NotificationResponse | null): void {
        const reminder = response && toReminder(response.notification.request);
        if (!reminder) return;
        Notifications.clearLastNotificationResponse();
        listener(reminder.documentId);
      }
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
