import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import type { Photo } from '../../store/photos';
import { radius, space, themedStyles } from '../../theme';
import { Icon, Touchable } from '../ui';
import { PhotoPager } from './PhotoPager';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoView } from './PhotoView';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGalleryProps {
  photos: readonly Photo[];
  served?: boolean;
}

export function PhotoGallery({ photos, served }: PhotoGalleryProps): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const [chosen, choose] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  if (photos.length === 0) return null;

  const paging = { photos, index: Math.min(chosen, photos.length - 1), onIndexChange: choose };
  return (
    <View style={styles.gallery}>
      <View style={styles.stage}>
        <PhotoPager
          {...paging}
          renderPhoto={(photo) => (
            <Touchable label={t('photos.enlarge')} onPress={() => setEnlarged(true)} style={styles.page}>
              <Icon name="image-outline" size={40} color="muted" />
              <PhotoView address={photo.thumbnail} served={served} style={StyleSheet.absoluteFill} />
              <PhotoView address={photo.full} served={served} style={StyleSheet.absoluteFill} />
            </Touchable>
          )}
        />
      </View>
      {photos.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.gallery}>
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.key}
              photo={photo}
              served={served}
              position={index + 1}
              total={photos.length}
              onPress={() => choose(index)}
              style={[styles.thumbnail, index === paging.index && styles.chosen]}
            />
          ))}
        </ScrollView>
      )}
      {enlarged && <PhotoViewer {...paging} served={served} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  gallery: { gap: space.sm },
  stage: { aspectRatio: 4 / 3, borderRadius: radius.panel, backgroundColor: colors.fill, overflow: 'hidden' },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  thumbnail: { width: 72, height: 50 },
  chosen: { borderWidth: 2, borderColor: tones.brand.solid },
}));
