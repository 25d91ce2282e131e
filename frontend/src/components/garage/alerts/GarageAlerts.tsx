import type { ReactElement } from 'react';
import { useT } from '../../../i18n';
import { Section } from '../../ui';
import { AlertList } from './AlertList';
import { NotificationsOff, useNotificationsOff } from './NotificationsOff';
import type { Alert } from './useAlerts';

interface GarageAlertsProps {
  alerts: readonly Alert[];
}

export function GarageAlerts({ alerts }: GarageAlertsProps): ReactElement {
  const t = useT();
  const inBanner = useNotificationsOff() ? alerts.filter(({ tab }) => tab === 'documents') : [];
  const others = alerts.filter((alert) => !inBanner.includes(alert));

  return (
    <>
      {inBanner.length > 0 && (
        <NotificationsOff message={t('documents.off.listed')}>
          <AlertList alerts={inBanner} />
        </NotificationsOff>
      )}
      {others.length > 0 && (
        <Section title={t('garage.alerts.title', { count: others.length })}>
          <AlertList alerts={others} />
        </Section>
      )}
    </>
  );
}
