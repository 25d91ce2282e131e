import type { Billing, PurchaseResult, StoreReceipt } from '../device/billing';
import { reportPurchase } from './session';

export type PurchaseOutcome = PurchaseResult['outcome'] | 'restored' | 'nothingToRestore';

// The store hears that a purchase is finished only after the server has granted it, so none is lost between them.
async function redeem(billing: Billing, receipt: StoreReceipt): Promise<void> {
  await reportPurchase(receipt);
  await billing.finish(receipt);
}

export async function buySubscription(
  billing: Billing,
  productId: string,
  accountId: string,
): Promise<PurchaseOutcome> {
  const result = await billing.purchase(productId, accountId);
  if (result.outcome === 'success') await redeem(billing, result.receipt);
  return result.outcome;
}

/** One good receipt is enough. With none, the first one's refusal says why. */
export async function restoreSubscription(billing: Billing): Promise<PurchaseOutcome> {
  const receipts = await billing.restore();
  if (receipts.length === 0) return 'nothingToRestore';
  const refusals: unknown[] = [];
  for (const receipt of receipts)
    await redeem(billing, receipt).catch((error: unknown) => refusals.push(error));
  if (refusals.length === receipts.length) throw refusals[0];
  return 'restored';
}
