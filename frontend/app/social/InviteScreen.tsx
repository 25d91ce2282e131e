import type { ReactElement } from 'react';
import { InvitationCard } from '../../src/components/members/InvitationCard';
import { UsernamePrompt } from '../../src/components/profile/UsernamePrompt';
import { NotLoaded } from '../../src/components/social/NotLoaded';
import { EmptyState, Screen, Text } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { useProfile } from '../../src/store/account';
import { useShared } from '../../src/store/shared';
import type { ScreenProps } from '../navigation/params';

export function InviteScreen({ navigation, route: { params } }: ScreenProps<'Invite'>): ReactElement {
  const t = useT();
  const ownId = useProfile()?.id;
  const shared = useShared('getInvite', { params });
  const invitation = shared.data;
  const isOwn = invitation?.owner.id === ownId;
  const showGarage = (): void => navigation.popTo('Tabs', { screen: 'Garage' });
  const advice = {
    text: t('members.usedLink'),
    action: { label: t('garage.gone.action'), onPress: showGarage },
  };
  return (
    <Screen back title={t('members.invitation')}>
      {!invitation && <NotLoaded {...shared} advice={advice} />}
      {invitation && isOwn && (
        <EmptyState icon="link-outline" title={invitation.vehicleName} message={t('members.ownLink')} />
      )}
      {invitation && !isOwn && (
        <>
          <InvitationCard invitation={invitation} inviteKey={params} onAnswered={showGarage} />
          <Text color="muted">{t('members.invitationHint')}</Text>
          <UsernamePrompt />
        </>
      )}
    </Screen>
  );
}
