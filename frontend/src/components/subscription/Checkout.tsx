import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ApiError, NO_ANSWER } from '../../api/apiError';
import type { Billing } from '../../device/billing';
import { useT } from '../../i18n';
import { usePlan } from '../../store/account';
import { buySubscription, restoreSubscription, type PurchaseOutcome } from '../../store/purchases';
import type { Tone } from '../../theme';
import { Banner, Button, Text, failureMessage } from '../ui';
import { Offer } from './Offer';

interface CheckoutProps {
  billing: Billing;
  accountId: string;
}

const TONES: Record<PurchaseOutcome, Tone> = {
  success: 'green',
  restored: 'green',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  pending: 'amber',
  failed: 'red',
};

export function Checkout({ billing, accountId }: CheckoutProps): ReactElement {
  const t = useT();
  const plan = usePlan();
  const [notice, setNotice] = useState<{ tone: Tone; message: string } | null>(null);

  function tell(tone: Tone, message: string): void {
    setNotice({ tone, message });
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function follow(attempt: Promise<PurchaseOutcome>): Promise<void> {
    setNotice(null);
    try {
      const outcome = await attempt;
      tell(TONES[outcome], t(`subscription.outcome.${outcome}`));
    } catch (error) {
      if (error instanceof ApiError && error.status === NO_ANSWER)
        tell('amber', t('subscription.outcome.unreported'));
      else tell('red', failureMessage(error));
    }
  }

  return (
    <>
      {notice && <Banner {...notice} />}
      {plan === 'free' ? (
        <Offer
          billing={billing}
          onBuy={(productId) => follow(buySubscription(billing, productId, accountId))}
        />
      ) : (
        <Text variant="small" color="muted" center>
          {t('subscription.manage')}
        </Text>
      )}
      <Button
        label={t('subscription.restore')}
        variant="outline"
        onPress={() => follow(restoreSubscription(billing))}
      />
    </>
  );
}
