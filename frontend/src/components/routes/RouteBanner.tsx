import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme';
import { RouteSketch } from '../map/RouteSketch';
import { useSize } from '../map/useSize';
import { HiddenMap } from './HiddenMap';

/** A route's thumbnail line across the width of a card. */
export function RouteBanner({ thumbnail }: { thumbnail: string }): ReactElement {
  const [size, onLayout] = useSize();
  if (thumbnail === '') return <HiddenMap />;
  return (
    <View style={styles.banner} onLayout={onLayout}>
      {size && <RouteSketch thumbnail={thumbnail} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { height: 140, borderRadius: radius.md, overflow: 'hidden' } });
