import type { ReactElement } from 'react';
import { LegalLinks } from '../../src/components/auth/LegalLinks';
import { Checkout } from '../../src/components/subscription/Checkout';
import { CurrentPlan } from '../../src/components/subscription/CurrentPlan';
import { PlanComparison } from '../../src/components/subscription/PlanComparison';
import { Banner, Screen } from '../../src/components/ui';
import { services } from '../../src/device/services';
import { useT } from '../../src/i18n';
import { useProfile } from '../../src/store/account';

export function SubscriptionScreen(): ReactElement | null {
  const t = useT();
  const profile = useProfile();
  const { billing } = services();
  if (!profile) return null;
  return (
    <Screen back title={t('subscription.title')}>
      <CurrentPlan profile={profile} />
      <PlanComparison />
      {billing ? (
        <Checkout billing={billing} accountId={profile.id} />
      ) : (
        <Banner
          tone="neutral"
          title={t('subscription.unavailableTitle')}
          message={t('subscription.unavailable')}
        />
      )}
      <LegalLinks />
    </Screen>
  );
}
