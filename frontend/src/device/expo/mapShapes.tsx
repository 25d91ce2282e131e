import { simplifyTrack, trackBounds, type Place, type Segment } from '@odomark/core';
import { memo, type ReactElement } from 'react';
import { Polyline, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from '../../theme';

const MOST_DRAWN_POINTS = 2000;
const MARGIN = 1.35;
const SMALLEST_SPAN_DEGREES = 0.004;

export function coordinateOf([latitude, longitude]: Place): LatLng {
  return { latitude, longitude };
}

export function regionOf(segments: readonly Segment[]): Region | undefined {
  const bounds = trackBounds(segments);
  if (!bounds) return undefined;
  const withMargin = (span: number, most: number): number =>
    Math.min(most, Math.max(SMALLEST_SPAN_DEGREES, span * MARGIN));
  return {
    ...coordinateOf(bounds.centre),
    latitudeDelta: withMargin(bounds.latSpan, 180),
    longitudeDelta: withMargin(bounds.lonSpan, 360),
  };
}

export const RouteLines = memo(function RouteLines({
  segments,
}: {
  segments: readonly Segment[];
}): ReactElement[] {
  const { tones } = useTheme();
  return simplifyTrack(segments, MOST_DRAWN_POINTS)
    .filter((segment) => segment.length > 1)
    .map((segment, index) => (
      <Polyline
        key={index}
        coordinates={segment.map(coordinateOf)}
        strokeColor={tones.brand.solid}
        strokeWidth={5}
        lineCap="round"
        lineJoin="round"
      />
    ));
});
