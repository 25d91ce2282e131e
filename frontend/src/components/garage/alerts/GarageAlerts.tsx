import { URGENCIES } from '@odomark/core';
import type { ReactElement } from 'react';
import { useT } from '../../../i18n';
import { Section } from '../../ui';
import { AlertList } from './AlertList';
import { NotificationsOff, useNotificationsOff } from './NotificationsOff';
import { useRenewalAlerts, useServiceAlerts } from './useAlerts';

export function GarageAlerts(): ReactElement {
  const t = useT();
  const renewals = useRenewalAlerts();
  const servicing = useServiceAlerts();
  const hasBanner = useNotificationsOff() && renewals.length > 0;
  const alerts = [...(hasBanner ? [] : renewals), ...servicing].sort(
    (a, b) => URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency),
  );

  return (
    <>
      {hasBanner && (
        <NotificationsOff message={t('documents.off.listed')}>
          <AlertList alerts={renewals} />
        </NotificationsOff>
      )}
      {alerts.length > 0 && (
        <Section title={t('garage.alerts.title', { count: alerts.length })}>
          <AlertList alerts={alerts} />
        </Section>
      )}
    </>
  );
}
