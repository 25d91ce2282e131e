import type { UserSummary } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useT } from '../../i18n';
import { useProfile } from '../../store/account';
import { setBlocked } from '../../store/friends';
import { IconButton, chooseOption, confirm, showToast } from '../ui';
import { ReportSheet } from './ReportSheet';

interface SafetyMenuProps {
  user: UserSummary;
  /** Reports this route of theirs instead of the user. */
  routeId?: string;
}

/** Report and block, on every page that shows someone else's content. */
export function SafetyMenu({ user, routeId }: SafetyMenuProps): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const [reporting, setReporting] = useState(false);
  if (useProfile()?.id === user.id) return null;

  const subject = routeId ? 'route' : 'user';
  const named = { name: user.username };

  async function block(): Promise<void> {
    const question = { title: t('social.blockTitle', named), message: t('social.blockMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('social.block'), destructive: true }))) return;
    await setBlocked(user.id, true);
    showToast(t('social.nowBlocked', named), 'success');
    navigation.goBack();
  }

  async function openMenu(): Promise<void> {
    const choice = await chooseOption({
      title: user.username,
      options: [
        { value: 'report', icon: 'flag-outline', label: t(`social.report.${subject}`) },
        { value: 'block', icon: 'ban', label: t('social.blockNamed', named), destructive: true },
      ],
    });
    if (choice === 'report') setReporting(true);
    if (choice === 'block') await block();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('social.safety')} onPress={openMenu} />
      <ReportSheet
        subject={subject}
        subjectId={routeId ?? user.id}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </>
  );
}
