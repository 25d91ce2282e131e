import type { ReactElement } from 'react';
import { AboutRows } from '../../src/components/profile/AboutRows';
import { AccountRows } from '../../src/components/profile/AccountRows';
import { DataRows } from '../../src/components/profile/DataRows';
import { PreferenceRows } from '../../src/components/profile/PreferenceRows';
import { ProfileIdentity } from '../../src/components/profile/ProfileIdentity';
import { SignOutButton } from '../../src/components/profile/SignOutButton';
import { Screen } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { useProfile } from '../../src/store/account';

export function ProfileScreen(): ReactElement | null {
  const t = useT();
  const profile = useProfile();
  if (!profile) return null;
  return (
    <Screen title={t('common.tabs.Profile')}>
      <ProfileIdentity profile={profile} />
      <AccountRows />
      <PreferenceRows profile={profile} />
      <DataRows />
      <AboutRows />
      <SignOutButton />
    </Screen>
  );
}
