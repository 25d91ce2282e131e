import type { Point } from '@odomark/core';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { MapButtons } from '../../components/map/MapButtons';
import { radius, themedStyles, useTheme } from '../../theme';
import type { RouteMapProps } from '../map';
import { coordinateOf, regionOf, RouteLines } from './mapShapes';

const LIVE_SPAN = { latitudeDelta: 0.012, longitudeDelta: 0.012 };

export const NativeRouteMap = memo(function NativeRouteMap({
  segments,
  label,
  live = false,
  inPage = false,
}: RouteMapProps): ReactElement {
  const { dark, colors, tones } = useTheme();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isMoved, setIsMoved] = useState(false);
  const [user, setUser] = useState<LatLng>();
  const styles = useStyles();
  const [first, last] = [segments[0]?.[0], segments.at(-1)?.at(-1)];

  const region = useMemo((): Region | undefined => {
    if (!live) return regionOf(segments);
    const centre = last ? coordinateOf(last) : user;
    return centre && { latitude: centre.latitude, longitude: centre.longitude, ...LIVE_SPAN };
  }, [live, segments, last, user]);

  useEffect(() => {
    if (region && isReady && !isMoved) map.current?.animateToRegion(region);
  }, [region, isReady, isMoved]);

  return (
    <>
      <View
        style={[StyleSheet.absoluteFill, inPage && !live && styles.still]}
        onTouchMove={() => setIsMoved(true)}
      >
        <MapView
          ref={map}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          initialRegion={region}
          userInterfaceStyle={dark ? 'dark' : 'light'}
          showsUserLocation={live && !last}
          showsMyLocationButton={false}
          toolbarEnabled={false}
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={() => setIsReady(true)}
          onPanDrag={() => setIsMoved(true)}
          onUserLocationChange={({ nativeEvent }) => setUser(nativeEvent.coordinate)}
        >
          <RouteLines segments={segments} />
          {first && <Dot point={first} color={tones.green.solid} />}
          {last && <Dot point={last} color={live ? colors.brand : colors.ink} />}
        </MapView>
      </View>
      {isMoved && <MapButtons onRecentre={() => setIsMoved(false)} />}
    </>
  );
});

function Dot({ point, color }: { point: Point; color: string }): ReactElement {
  const styles = useStyles();
  return (
    <Marker coordinate={coordinateOf(point)} anchor={{ x: 0.5, y: 0.5 }}>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </Marker>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // A native map takes every drag that starts on it, so the page around it could not be scrolled.
  still: { pointerEvents: 'none' },
  dot: { width: 20, height: 20, borderRadius: radius.pill, borderWidth: 3, borderColor: colors.card },
}));
