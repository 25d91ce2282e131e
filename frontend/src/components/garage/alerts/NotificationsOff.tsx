import type { ReactElement, ReactNode } from 'react';
import { services } from '../../../device/services';
import { useT } from '../../../i18n';
import { askForReminders, useReminderPermission } from '../../../reminders';
import { Banner, Button } from '../../ui';

interface NotificationsOffProps {
  message: string;
  children?: ReactNode;
}

export function useNotificationsOff(): boolean {
  return useReminderPermission(({ permission }) => permission === 'denied' || permission === 'unasked');
}

export function NotificationsOff({ message, children }: NotificationsOffProps): ReactElement {
  const t = useT();
  const canAsk = useReminderPermission(({ permission }) => permission === 'unasked');
  return (
    <Banner icon="notifications-off" title={t('documents.off.title')} message={message}>
      {children}
      <Button
        variant="outline"
        size="small"
        label={t(canAsk ? 'documents.off.allow' : 'common.openSettings')}
        onPress={canAsk ? askForReminders : () => services().system.openSettings()}
      />
    </Banner>
  );
}
