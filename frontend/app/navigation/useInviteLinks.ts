import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { openScreen } from './navigationRef';

/** Reads `odomark://invite/CODE` and `https://host/invite/CODE`. */
export function inviteCodeOf(url: string): string | null {
  return /^[^?#]*\/invite\/([\w-]+)\/?(?:[?#]|$)/.exec(url)?.[1] ?? null;
}

function follow(url: string | null): void {
  const code = url && inviteCodeOf(url);
  if (code) openScreen('Invite', { code });
}

export function useInviteLinks(): void {
  useEffect(() => {
    void getInitialURL().then(follow);
    const subscription = addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);
}
