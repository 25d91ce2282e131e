import { localDay } from '@odomark/core';
import type { Reminder, ReminderPermission } from '@odomark/frontend/src/device/reminders';
import type { ReactElement } from 'react';
import { tapReminder, useNotifications } from '../standIns/reminders';
import { Action, Choice, Note, Section } from './controls';

const PERMISSIONS: readonly ReminderPermission[] = ['unasked', 'granted', 'denied'];

function changePermission(permission: ReminderPermission): void {
  useNotifications.setState({ permission });
  // On a phone this happens in Settings, and the app learns of it on its return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

function describe({ at, title }: Reminder): string {
  return `${localDay(at)} ${new Date(at).toTimeString().slice(0, 5)} · ${title}`;
}

export function RemindersSection(): ReactElement {
  const { permission, scheduled } = useNotifications();
  return (
    <Section title="Reminders">
      <Choice
        label="Notification permission"
        options={PERMISSIONS}
        value={permission}
        onChange={changePermission}
      />
      <Note>
        {scheduled.length === 0 ? 'No reminder is scheduled.' : 'Press one to tap its notification.'}
      </Note>
      {scheduled.map((reminder) => (
        <Action key={reminder.id} label={describe(reminder)} onPress={() => tapReminder(reminder)} />
      ))}
    </Section>
  );
}
