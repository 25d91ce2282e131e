import { Refusal, type EndpointRequest } from '@odomark/core';
import type { Call } from '../../http/handler';
import type { Services } from '../../serverServices';
import { spend } from '../auth/allowance';
import { causedBy } from '../causedBy';
import { recordSubscription, type Verified } from './entitlements';

type Receipt = EndpointRequest<'reportPurchase'>['body'];

// Apple's transaction ids are short enough to guess at, and each guess would spend our quota with the store.
const REPORTS_PER_HOUR = 60;

function unreachable(error: unknown): never {
  throw causedBy('store_unreachable', error);
}

async function verify({ stores }: Services, { platform, receipt }: Receipt): Promise<Verified | null> {
  const store = stores[platform];
  if (!store) throw new Refusal('purchases_unavailable');
  const checkedAt = new Date();
  const subscription = await store.lookUp(receipt).catch(unreachable);
  return subscription && { ...subscription, platform, checkedAt };
}

/** The receipt is only a reference: all that is believed of the purchase comes from the store. */
export async function claimPurchase(call: Call, receipt: Receipt): Promise<void> {
  const allowance = { subject: `purchases ${call.userId}`, times: REPORTS_PER_HOUR, hours: 1 };
  if (!(await spend(call, allowance))) throw new Refusal('rate_limited');
  const verified = await verify(call.services, receipt);
  if (!verified) throw new Refusal('purchase_invalid');
  if (!(await recordSubscription(call.db, verified, call.userId))) throw new Refusal('purchase_inactive');
  // The user has their plan either way. Google waits three days, and the daily job tries again.
  await verified
    .acknowledge?.()
    .catch((err: unknown) => call.services.log.warn({ err }, 'purchase not acknowledged'));
}

/** Asks the store again, which covers renewal, grace, refund, and a pending purchase that has gone through. */
export async function recheckPurchase(services: Services, receipt: Receipt): Promise<void> {
  const verified = await verify(services, receipt);
  if (verified && (await recordSubscription(services.dataSource.manager, verified))) {
    await verified.acknowledge?.().catch(unreachable);
  }
}
