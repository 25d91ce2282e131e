import { eraseAccounts } from './eraseAccounts';
import { forgetSignIns } from './forgetSignIns';
import { recheckPurchases } from './recheckPurchases';
import { removePhotos } from './removePhotos';

/** Each job finds its work in the tables, so one that is missed, interrupted or run twice does no harm. */
export const JOBS = {
  'erase-accounts': { cron: '* * * * *', run: eraseAccounts, retryLimit: 0, timeoutMinutes: 15 },
  'remove-photos': { cron: '* * * * *', run: removePhotos, retryLimit: 0, timeoutMinutes: 15 },
  'forget-sign-ins': { cron: '7 * * * *', run: forgetSignIns, retryLimit: 0, timeoutMinutes: 15 },
  'recheck-purchases': { cron: '23 4 * * *', run: recheckPurchases, retryLimit: 3, timeoutMinutes: 360 },
};
