import { openScreen } from '@odomark/frontend/app/navigation/navigationRef';
import { syncNow } from '@odomark/frontend/src/store/online';
import { signIn } from '@odomark/frontend/src/store/session';
import { setOffline } from '../standIns/network';

/** `window.odomark`: short cuts for the browser journeys, past the steps that they do not test. */
export const remote = { signIn, sync: syncNow, openScreen, setOffline };
