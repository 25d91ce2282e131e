import type { ReactElement } from 'react';
import type { DevTools } from '../app/devBackend';
import { usePurchaseResult } from '../standIns/billing';
import { AccountAction } from './AccountAction';
import { Choice, Section } from './controls';

const OUTCOMES = ['success', 'cancelled', 'failed', 'pending'] as const;

export function BillingSection({ tools }: { tools: DevTools }): ReactElement {
  const { outcome } = usePurchaseResult();
  return (
    <Section title="Billing">
      <Choice
        label="Purchase result"
        options={OUTCOMES}
        value={outcome}
        onChange={(next) => usePurchaseResult.setState({ outcome: next })}
      />
      <AccountAction tools={tools} control="grantPlan" label="Grant the plan" />
      <AccountAction tools={tools} control="lapsePlan" label="Lapse the plan" />
    </Section>
  );
}
