import { navigationRef, openScreen } from '@odomark/frontend/app/navigation/navigationRef';
import { t } from '@odomark/frontend/src/i18n';
import { receiveFixes } from '@odomark/frontend/src/recording';
import { syncNow } from '@odomark/frontend/src/store/online';
import { signIn } from '@odomark/frontend/src/store/session';
import { setOffline } from '../standIns/network';

function stack(): { screens?: string[]; shown?: string } {
  const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  return { screens: state?.routeNames, shown: state?.routes.at(-1)?.name };
}

/** `window.odomark`: short cuts for the journeys and benchmarks, past the steps that they do not test. */
export const remote = { signIn, sync: syncNow, openScreen, stack, setOffline, receiveFixes, translate: t };

declare global {
  const odomark: typeof remote;
}
