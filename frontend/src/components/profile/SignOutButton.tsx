import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { pauseRecording, useRecording } from '../../recording';
import { signOut, unsentCount } from '../../store/session';
import { Button, confirm } from '../ui';

export function SignOutButton(): ReactElement {
  const t = useT();

  async function askAndSignOut(): Promise<void> {
    const count = unsentCount();
    const warnings = [
      useRecording.getState().drive !== null && t('profile.signOut.recording'),
      count > 0 && t('profile.signOut.unsent', { count }),
    ].filter(Boolean);
    const agreed = await confirm({
      title: t('profile.signOut.question'),
      message: warnings.join('\n\n') || t('profile.signOut.safe'),
      confirmLabel: t(warnings.length > 0 ? 'profile.signOut.anyway' : 'profile.signOut.label'),
      destructive: true,
    });
    if (!agreed) return;
    await pauseRecording();
    await signOut();
  }

  return (
    <Button
      label={t('profile.signOut.label')}
      icon="log-out-outline"
      variant="dangerOutline"
      onPress={askAndSignOut}
    />
  );
}
