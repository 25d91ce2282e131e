import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../i18n';
import type { Photo } from '../../store/photos';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photos: readonly Photo[];
  onAdd?(): Promise<void>;
  onRemove(photo: Photo): Promise<void> | void;
}

export function PhotoStrip({ photos, onAdd, onRemove }: PhotoStripProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [viewed, setViewed] = useState<number | null>(null);
  const waiting = photos.filter(({ state }) => state === 'waiting').length;

  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <View key={photo.key}>
          <PhotoThumbnail
            photo={photo}
            position={index + 1}
            total={photos.length}
            onPress={() => setViewed(index)}
            style={styles.tile}
          />
          <Touchable
            label={t('photos.remove', { position: index + 1 })}
            onPress={() => onRemove(photo)}
            style={styles.remove}
          >
            <View style={styles.cross}>
              <Icon name="close" size={16} color="onSolid" />
            </View>
          </Touchable>
        </View>
      ))}
      {onAdd && (
        <Touchable label={t('photos.add')} onPress={onAdd} style={[styles.tile, styles.add]}>
          <Icon name="camera-outline" size={24} color="brand" />
          <Text variant="tag" color="brand" center>
            {t('photos.add')}
          </Text>
        </Touchable>
      )}
      {waiting > 0 && (
        <Text variant="caption" color="muted" style={styles.note}>
          {t('photos.waiting', { count: waiting })}
        </Text>
      )}
      {viewed !== null && viewed < photos.length && (
        <PhotoViewer
          photos={photos}
          index={viewed}
          onIndexChange={setViewed}
          onClose={() => setViewed(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { width: 104, minHeight: 80 },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.md,
    borderColor: tones.brand.solid,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.scrim },
  note: { width: '100%' },
}));
