import { Refusal, type Language, type SocialProvider } from '@odomark/core';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useEffect } from 'react';
import type { StoreReceipt } from '../device/billing';
import { services } from '../device/services';
import * as profile from '../sync/actions/profile';
import type { DeviceTime } from '../sync/environment';
import { Sessions } from '../sync/session/sessions';
import { newId } from './ids';
import { follow, useLive, withEngine, withSessions, type LiveState } from './live';

type SessionView = Pick<LiveState, 'status' | 'expired' | 'newAccount' | 'config'>;

const time: DeviceTime = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

export function useSession<Value>(select: (session: SessionView) => Value): Value {
  return useLive(select);
}

/** While `needed`, the end of a sign-in does not lead to Sign-in, so what is on screen can still be saved. */
export function useSessionHold(needed: boolean): void {
  useEffect(() => (needed ? useLive.getState().sessions?.hold() : undefined), [needed]);
}

export async function restoreSession(): Promise<void> {
  const previous = useLive.getState().engine;
  const sessions = new Sessions({ ...services(), time, newId, language: () => useLive.getState().language });
  follow(sessions);
  await previous?.close();
  await sessions.restore();
}

export function setForeground(active: boolean): void {
  useLive.getState().sessions?.setForeground(active);
}

export function setLanguage(language: Language): void {
  useLive.setState({ language });
}

export function loadServerConfig(): Promise<void> {
  return withSessions(async (sessions) => useLive.setState({ config: await sessions.call('getConfig', {}) }));
}

export function requestCode(email: string): Promise<void> {
  return withSessions((sessions) => sessions.call('requestCode', { body: { email } }));
}

export function signIn(email: string, code: string): Promise<void> {
  return withSessions(async (sessions) =>
    sessions.signIn(await sessions.call('signIn', { body: { email, code } })),
  );
}

/** False when the user gave up. The code that comes back by link is useless without the verifier. */
export function signInWith(provider: SocialProvider): Promise<boolean> {
  return withSessions(async (sessions) => {
    const { signInBrowser } = services();
    const verifier = newId() + newId();
    const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
    const body = { provider, challenge, returnUrl: signInBrowser.returnUrl };
    const { url } = await sessions.call('startSocialSignIn', { body });

    const returned = await signInBrowser.open(url);
    if (returned === null) return false;
    const { searchParams } = new URL(returned);
    const [code, error] = [searchParams.get('code'), searchParams.get('error')];
    if (error === 'cancelled') return false;
    if (!code) throw new Refusal(error === 'email_unverified' ? error : 'social_failed');
    await sessions.signIn(await sessions.call('finishSocialSignIn', { body: { code, verifier } }));
    return true;
  });
}

/** Writes that the server does not have, those in Needs attention among them. */
export function unsentCount(): number {
  return useLive.getState().engine?.queue.unsent ?? 0;
}

export function signOut(): Promise<void> {
  return withSessions((sessions) => sessions.signOut());
}

export function deleteAccount(): Promise<void> {
  return withSessions((sessions) => withEngine((engine) => sessions.deleteAccount(engine)));
}

export function reportPurchase(receipt: StoreReceipt): Promise<void> {
  return withEngine((engine) => profile.reportPurchase(engine, receipt));
}
