import { URGENCIES } from '@odomark/core';
import type { ReactElement, ReactNode } from 'react';
import { useT } from '../../../i18n';
import { Section } from '../../ui';
import { AlertList } from './AlertList';
import { NotificationsOff, useNotificationsOff } from './NotificationsOff';
import { useRenewalAlerts, useServiceAlerts } from './useAlerts';

interface GarageAlertsProps {
  /** The vehicles. Only one short list goes above them, so that a fill-up needs no scrolling. */
  children: ReactNode;
}

export function GarageAlerts({ children }: GarageAlertsProps): ReactElement {
  const t = useT();
  const renewals = useRenewalAlerts();
  const servicing = useServiceAlerts();
  const hasBanner = useNotificationsOff() && renewals.length > 0;
  const alerts = [...(hasBanner ? [] : renewals), ...servicing].sort(
    (a, b) => URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency),
  );
  const section = alerts.length > 0 && (
    <Section title={t('garage.alerts.title', { count: alerts.length })}>
      <AlertList alerts={alerts} />
    </Section>
  );

  return (
    <>
      {hasBanner ? (
        <NotificationsOff message={t('documents.off.listed')}>
          <AlertList alerts={renewals} />
        </NotificationsOff>
      ) : (
        section
      )}
      {children}
      {hasBanner && section}
    </>
  );
}
