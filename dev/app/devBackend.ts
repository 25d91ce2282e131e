import type { Api } from '@odomark/frontend/src/api/api';
import type { StoreReceipt } from '@odomark/frontend/src/device/billing';
import type { ComponentType } from 'react';

export type AccountControl = 'endSignIns' | 'grantPlan' | 'lapsePlan';

/** What stands in for a mailbox, an app store and an operator. */
export interface DevTools {
  /** The last code mailed to this address, or to anyone. */
  latestCode(email?: string): Promise<{ email: string | null; code: string | null }>;
  control(name: AccountControl, email: string): Promise<void>;
  purchase(productId: string, accountId: string): Promise<StoreReceipt>;
  purchases(accountId: string): Promise<StoreReceipt[]>;
}

/** The dev server or the in-memory one, as the dev entry sees it. */
export interface DevBackend {
  api: Api;
  tools: DevTools;
  /** Its own part of the dev panel. */
  Section?: ComponentType;
}
