import type { PhotoTarget } from '@odomark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { addPhotos, removePhoto, usePhotos } from '../../store/photos';
import { radius, themedStyles } from '../../theme';
import { pickPhotos } from '../photos';
import { Avatar, Icon, Touchable, chooseOption } from '../ui';

interface AvatarButtonProps {
  username: string;
}

const AVATAR: PhotoTarget = { kind: 'avatar' };

export function AvatarButton({ username }: AvatarButtonProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const photo = usePhotos(AVATAR).at(-1);

  async function pick(): Promise<void> {
    const uris = await pickPhotos(1);
    if (uris.length > 0) await addPhotos(AVATAR, uris);
  }

  async function replaceOrRemove(key: string): Promise<void> {
    const choice = await chooseOption({
      title: t('profile.avatar.title'),
      options: [
        { value: 'replace', label: t('profile.avatar.replace'), icon: 'camera-outline' },
        { value: 'remove', label: t('profile.avatar.remove'), icon: 'trash-outline', destructive: true },
      ],
    });
    if (choice === 'replace') await pick();
    if (choice === 'remove') await removePhoto(AVATAR, key);
  }

  return (
    <View>
      <Avatar user={{ username, avatarKey: null }} picture={photo?.thumbnail} size={80} />
      <Touchable
        label={t(photo ? 'profile.avatar.change' : 'profile.avatar.add')}
        onPress={() => (photo ? replaceOrRemove(photo.key) : pick())}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.badge}>
          <Icon name="camera" size={14} color="onSolid" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.brand,
  },
}));
