import { holdsPlace, localDay, type Member } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { now } from '../../store/clock';
import { removeMember } from '../../store/members';
import { space, type Tone } from '../../theme';
import { Avatar, Button, Card, IconTile, Pill, Text, confirm } from '../ui';
import { RightsSheet } from './RightsSheet';
import { RightsTags } from './RightsTags';
import { shareInvite } from './shareInvite';

interface MemberCardProps {
  member: Member;
}

const STATE_TONES = { accepted: 'green', pending: 'amber', expired: 'neutral' } satisfies Record<
  string,
  Tone
>;

function stateOf(member: Member): keyof typeof STATE_TONES {
  if (member.status === 'accepted') return 'accepted';
  return holdsPlace(member, now()) ? 'pending' : 'expired';
}

export function MemberCard({ member }: MemberCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const state = stateOf(member);
  const name = member.user?.username ?? t('members.link');

  async function revoke(): Promise<void> {
    const question =
      state === 'accepted'
        ? { title: t('members.revokeTitle', { name }), message: t('members.revokeMessage') }
        : { title: t('members.withdrawTitle'), message: t('members.withdrawMessage') };
    if (
      state === 'expired' ||
      (await confirm({ ...question, confirmLabel: t('members.revoke'), destructive: true }))
    )
      await removeMember(member.id);
  }

  return (
    <Card>
      <View style={styles.header}>
        {member.user ? <Avatar user={member.user} size={40} /> : <IconTile icon="link" size={40} />}
        <View style={styles.name}>
          <Text variant="subheading" numberOfLines={1}>
            {name}
          </Text>
          {state === 'pending' && (
            <Text variant="small" color="muted">
              {t('members.expires', { day: format.shortDay(localDay(new Date(member.expiresAt))) })}
            </Text>
          )}
        </View>
        <Pill label={t(`members.state.${state}`)} tone={STATE_TONES[state]} />
      </View>
      <RightsTags {...member} />
      <View style={styles.actions}>
        {state !== 'expired' && (
          <Button
            size="small"
            variant="outline"
            label={t('members.changeRights')}
            onPress={() => setEditing(true)}
            style={styles.action}
          />
        )}
        <Button
          size="small"
          variant="dangerOutline"
          label={t(state === 'expired' ? 'common.remove' : 'members.revoke')}
          onPress={revoke}
          style={styles.action}
        />
      </View>
      {state === 'pending' && member.inviteUrl !== null && (
        <Button
          size="small"
          variant="tinted"
          icon="share-outline"
          label={t('members.shareLink')}
          onPress={() => shareInvite(member)}
        />
      )}
      <RightsSheet member={member} title={name} visible={editing} onClose={() => setEditing(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
