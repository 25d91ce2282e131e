import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useT } from '../../i18n';
import type { Photo } from '../../store/photos';
import { space, themedStyles } from '../../theme';
import { IconButton, Overlay } from '../ui';
import { PhotoPager } from './PhotoPager';
import { PhotoView } from './PhotoView';

interface PhotoViewerProps {
  photos: readonly Photo[];
  served?: boolean;
  index: number;
  onIndexChange(index: number): void;
  onClose(): void;
}

export function PhotoViewer({ served, onClose, ...paging }: PhotoViewerProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Overlay label={t('photos.viewer')} onClose={onClose}>
      <SafeAreaView style={styles.viewer}>
        <StatusBar style="light" />
        <View style={styles.bar}>
          <IconButton icon="close" variant="overlay" label={t('common.close')} onPress={onClose} />
        </View>
        <PhotoPager
          {...paging}
          renderPhoto={(photo) => (
            <ScrollView maximumZoomScale={4} contentContainerStyle={styles.page}>
              <PhotoView
                address={photo.thumbnail}
                served={served}
                fit="contain"
                style={StyleSheet.absoluteFill}
              />
              <PhotoView address={photo.full} served={served} fit="contain" style={StyleSheet.absoluteFill} />
            </ScrollView>
          )}
        />
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  bar: { alignItems: 'flex-end', padding: space.sm },
  page: { flex: 1 },
}));
