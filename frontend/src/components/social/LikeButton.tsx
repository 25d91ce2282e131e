import type { SharedRoute } from '@odomark/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { setLiked } from '../../store/shared';
import { TOUCH_TARGET, space } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface LikeButtonProps {
  route: SharedRoute;
}

export function LikeButton({ route: { id, liked, likeCount } }: LikeButtonProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const color = liked ? 'pink' : 'muted';
  return (
    <Touchable
      label={`${t(liked ? 'social.unlike' : 'social.like')}, ${t('social.likes', { count: likeCount })}`}
      onPress={() => setLiked(id, !liked)}
      style={styles.button}
    >
      <Icon name={liked ? 'heart' : 'heart-outline'} size={22} color={color} />
      {likeCount > 0 && (
        <Text variant="label" color={color}>
          {format.number(likeCount)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
});
