import type { UserSummary } from '@odomark/core';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { useFriendships, useProfile } from '../../store/account';
import { answerFriend, removeFriend, requestFriend } from '../../store/friends';
import { AnswerButtons, Button, confirm } from '../ui';

interface FriendshipButtonsProps {
  user: UserSummary;
  /** Away from the list of friends, where a short label would not say what is removed. */
  spelledOut?: boolean;
}

/** The next step with this person: ask, answer, cancel or remove. */
export function FriendshipButtons({ user, spelledOut }: FriendshipButtonsProps): ReactElement | null {
  const t = useT();
  const ownId = useProfile()?.id;
  const friendship = useFriendships().find((each) => each.user.id === user.id && each.status !== 'declined');
  if (user.id === ownId) return null;
  if (!friendship)
    return (
      <Button
        size="small"
        icon="person-add"
        label={t('social.addFriend')}
        onPress={() => requestFriend(user.username)}
      />
    );

  const { id, status, requesterId } = friendship;

  async function unfriend(): Promise<void> {
    const question = {
      title: t('social.removeTitle', { name: user.username }),
      message: t('social.removeMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('social.removeFriend'), destructive: true }))
      await removeFriend(id);
  }

  if (status === 'accepted')
    return (
      <Button
        size="small"
        variant="outline"
        label={t(spelledOut ? 'social.removeFriend' : 'social.unfriend')}
        onPress={unfriend}
      />
    );
  if (requesterId === ownId)
    return (
      <Button
        size="small"
        variant="outline"
        label={t('social.cancelRequest')}
        onPress={() => removeFriend(id)}
      />
    );
  return (
    <AnswerButtons
      onAccept={() => answerFriend(id, 'accepted')}
      onDecline={() => answerFriend(id, 'declined')}
    />
  );
}
