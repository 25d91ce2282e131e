import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useT } from '../../i18n';
import type { Photo } from '../../store/photos';
import { radius, themedStyles } from '../../theme';
import { Icon, Touchable } from '../ui';
import { PhotoLabel } from './PhotoLabel';
import { PhotoView } from './PhotoView';

interface PhotoThumbnailProps {
  photo: Photo;
  served?: boolean;
  position: number;
  total: number;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({
  photo,
  served,
  position,
  total,
  onPress,
  style,
}: PhotoThumbnailProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Touchable
      label={t('photos.position', { position, total })}
      onPress={onPress}
      style={[styles.frame, style]}
    >
      <Icon name="image-outline" size={20} color="muted" />
      <PhotoView address={photo.thumbnail} served={served} style={StyleSheet.absoluteFill} />
      {photo.state === 'waiting' && <PhotoLabel icon="cloud-upload" />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
