import type { UserSummary } from '@odomark/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImageAddress } from '../../api/api';
import { useServedPhoto } from '../../store/photos';
import { radius, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

interface AvatarProps {
  user: Pick<UserSummary, 'username' | 'avatarKey'>;
  size?: number;
  /** The user's own picture, which may not have been uploaded yet. */
  picture?: ImageAddress;
}

const TONES: readonly Tone[] = ['brand', 'blue', 'green', 'amber', 'pink', 'teal'];

function toneOf(username: string): Tone {
  const sum = [...username].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'brand';
}

export function Avatar({ user, size = 40, picture }: AvatarProps): ReactElement {
  const tone = toneOf(user.username);
  const backgroundColor = useTheme().tones[tone].fill;
  const served = useServedPhoto(user.avatarKey);
  const source = picture ?? served?.thumbnail;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {user.username.slice(0, 1).toUpperCase()}
      </Text>
      {source && (
        <Image
          source={source}
          recyclingKey={user.username}
          accessibilityLabel=""
          cachePolicy={picture ? 'memory-disk' : 'memory'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
