import type { Invitation } from '@odomark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { acceptInvite, declineInvite, type InviteKey } from '../../store/members';
import { space } from '../../theme';
import { AnswerButtons, Avatar, Card, showToast, Text } from '../ui';
import { RightsTags } from './RightsTags';

interface InvitationCardProps {
  invitation: Invitation;
  inviteKey: InviteKey;
  onAnswered?(): void;
}

export function InvitationCard({ invitation, inviteKey, onAnswered }: InvitationCardProps): ReactElement {
  const t = useT();
  const { owner, vehicleName } = invitation;

  async function accept(): Promise<void> {
    await acceptInvite(inviteKey);
    showToast(t('members.joined', { vehicle: vehicleName }), 'success');
    onAnswered?.();
  }

  return (
    <Card edge="brand">
      <View style={styles.header}>
        <Avatar user={owner} size={40} />
        <View style={styles.words}>
          <Text variant="small" color="muted">
            {t('members.invitesYou', { name: owner.username })}
          </Text>
          <Text variant="heading">{vehicleName}</Text>
        </View>
      </View>
      <RightsTags {...invitation} />
      <AnswerButtons onAccept={accept} onDecline={() => declineInvite(inviteKey).then(onAnswered)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
