import type { Route } from '@odomark/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from '../../store/snapshots';
import { radius, useTheme } from '../../theme';
import { RouteSketch } from '../map/RouteSketch';

const SIZE = { width: 76, height: 76 };

/** A picture of the map under one of the user's own routes, and its bare line until there is one. */
export function RouteThumbnail({ route }: { route: Route }): ReactElement {
  const uri = useSnapshot(route, useTheme().dark);
  return (
    <View aria-hidden style={styles.thumbnail}>
      {uri ? (
        <Image source={{ uri }} recyclingKey={uri} cachePolicy="memory" style={SIZE} />
      ) : (
        <RouteSketch thumbnail={route.thumbnail} {...SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ thumbnail: { ...SIZE, borderRadius: radius.md, overflow: 'hidden' } });
