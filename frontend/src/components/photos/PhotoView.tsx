import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';
import type { ImageAddress } from '../../api/api';

interface PhotoViewProps {
  address: ImageAddress;
  /** Someone else's photo, which is never written to this phone's disk. */
  served?: boolean;
  label?: string;
  fit?: ImageContentFit;
  style: StyleProp<ImageStyle>;
}

export function PhotoView({
  address,
  served,
  label = '',
  fit = 'cover',
  style,
}: PhotoViewProps): ReactElement {
  return (
    <Image
      source={address}
      accessibilityLabel={label}
      cachePolicy={served ? 'memory' : 'memory-disk'}
      contentFit={fit}
      style={style}
    />
  );
}
