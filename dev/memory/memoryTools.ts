import type { StoreReceipt } from '@odomark/frontend/src/device/billing';
import type { DevTools } from '../app/devBackend';
import { endSignIns, subscribe, userAt } from './handlers/account';
import { found } from './lookups';
import type { MemoryServer } from './memoryApi';

function receiptOf(receipt: string): StoreReceipt {
  return { platform: 'ios', receipt };
}

export function createMemoryTools({ state, run }: MemoryServer): DevTools {
  return {
    latestCode: (address) =>
      run(() => {
        const [email = null, code = null] =
          [...state.codes].findLast(([to]) => !address || to === address) ?? [];
        return { email, code };
      }),

    control: (name, email) =>
      run(() => {
        const user = found(userAt(state, email));
        if (name === 'endSignIns') endSignIns(state, user.profile.id);
        else subscribe(user, name === 'lapsePlan' ? Date.now() : undefined);
      }),

    purchase: (_productId, accountId) =>
      run(() => {
        const receipt = crypto.randomUUID();
        state.purchases.set(receipt, accountId);
        return receiptOf(receipt);
      }),

    purchases: (accountId) =>
      run(() =>
        [...state.purchases]
          .filter(([, buyerId]) => buyerId === accountId)
          .map(([receipt]) => receiptOf(receipt)),
      ),
  };
}
