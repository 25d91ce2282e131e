import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useT } from '../../i18n';
import type { Photo } from '../../store/photos';
import { space, TOUCH_TARGET } from '../../theme';
import { IconButton } from '../ui';
import { PhotoLabel } from './PhotoLabel';

interface PhotoPagerProps {
  photos: readonly Photo[];
  index: number;
  onIndexChange(index: number): void;
  renderPhoto(photo: Photo): ReactNode;
}

/** Fills its parent with one photo at a time, turned by a swipe or by its arrows. */
export function PhotoPager({ photos, index, onIndexChange, renderPhoto }: PhotoPagerProps): ReactElement {
  const t = useT();
  const scroller = useRef<ScrollView>(null);
  const inView = useRef(index);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    // A change that came from a swipe needs no scrolling, which would tear the page from the finger.
    if (inView.current === index) return;
    inView.current = index;
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const page = Math.round(nativeEvent.contentOffset.x / width);
    if (page === inView.current || !photos[page]) return;
    inView.current = page;
    onIndexChange(page);
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={follow}
        onContentSizeChange={() => scroller.current?.scrollTo({ x: index * width, animated: false })}
      >
        {photos.map((photo, page) => (
          <View key={photo.key} style={{ width, height }}>
            {Math.abs(page - index) <= 1 && renderPhoto(photo)}
          </View>
        ))}
      </ScrollView>
      {index > 0 && (
        <View style={[styles.arrow, styles.previous]}>
          <IconButton
            icon="chevron-back"
            variant="overlay"
            label={t('photos.previous')}
            onPress={() => onIndexChange(index - 1)}
          />
        </View>
      )}
      {index < photos.length - 1 && (
        <View style={[styles.arrow, styles.next]}>
          <IconButton
            icon="chevron-forward"
            variant="overlay"
            label={t('photos.next')}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
      <PhotoLabel
        icon={photos[index]?.state === 'waiting' ? 'cloud-upload' : 'camera'}
        text={`${index + 1} / ${photos.length}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_TARGET / 2 },
  previous: { left: space.sm },
  next: { right: space.sm },
});
