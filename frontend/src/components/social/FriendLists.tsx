import type { Friendship, UserSummary } from '@odomark/core';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { useBlocked, useFriendships, useProfile } from '../../store/account';
import { setBlocked } from '../../store/friends';
import { Button, EmptyState, Row, RowGroup, Section } from '../ui';
import { PeopleSection } from './PeopleSection';

export function FriendLists(): ReactElement {
  const t = useT();
  const profile = useProfile();
  const blocked = useBlocked();
  const friendships = useFriendships().filter(({ status }) => status !== 'declined');
  const people = (test: (friendship: Friendship) => boolean): UserSummary[] =>
    friendships
      .filter(test)
      .map(({ user }) => user)
      .sort((a, b) => a.username.localeCompare(b.username));

  return (
    <>
      <PeopleSection
        title={t('social.received')}
        people={people((each) => each.status === 'pending' && each.addresseeId === profile?.id)}
      />
      <PeopleSection title={t('social.yourFriends')} people={people((each) => each.status === 'accepted')} />
      <PeopleSection
        title={t('social.sent')}
        people={people((each) => each.status === 'pending' && each.requesterId === profile?.id)}
      />
      {friendships.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('social.noFriendsTitle')}
          message={t('social.noFriendsMessage', { name: profile?.username ?? '' })}
        />
      )}
      {blocked.length > 0 && (
        <Section title={t('social.blocked')}>
          <RowGroup>
            {blocked.map(({ id, username }) => (
              <Row
                key={id}
                icon="ban"
                tone="red"
                label={username}
                right={
                  <Button
                    size="small"
                    variant="outline"
                    label={t('social.unblock')}
                    onPress={() => setBlocked(id, false)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
