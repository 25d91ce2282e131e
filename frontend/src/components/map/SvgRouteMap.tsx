import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { RouteMapProps } from '../../device/map';
import { useFormat } from '../../format';
import type { Size } from './camera';
import { MapButtons } from './MapButtons';
import { MapGround } from './MapGround';
import { RouteLine } from './RouteLine';
import { roundDistance } from './scale';
import { ScaleBar } from './ScaleBar';
import { useCamera } from './useCamera';
import { useMapGestures } from './useMapGestures';
import { useSize } from './useSize';

const LONGEST_SCALE_BAR = 130;

/** A route to scale on a grid, north up, for where there are no map tiles. */
export const SvgRouteMap = memo(function SvgRouteMap(props: RouteMapProps): ReactElement {
  const [size, onLayout] = useSize();
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {size && <Drawing {...props} size={size} />}
    </View>
  );
});

function Drawing({
  segments,
  label,
  size,
  live = false,
  inPage = false,
}: RouteMapProps & { size: Size }): ReactElement {
  const format = useFormat();
  const { camera, isMoved, moveBy, zoomBy, reset } = useCamera(segments, size, live);
  const gestures = useMapGestures(moveBy, inPage && !isMoved);
  const scale = roundDistance(camera.metresPerPixel * LONGEST_SCALE_BAR, format);
  const hasRoute = segments.length > 0;
  return (
    <>
      <View accessible role="img" aria-label={label} style={styles.drawing} {...(hasRoute && gestures)}>
        <Svg {...size}>
          <MapGround camera={camera} size={size} squareM={scale.metres} fine />
          <RouteLine segments={segments} camera={camera} size={size} look={live ? 'live' : 'finished'} />
        </Svg>
      </View>
      {hasRoute && <ScaleBar label={scale.label()} width={scale.metres / camera.metresPerPixel} />}
      {hasRoute && <MapButtons onZoom={zoomBy} onRecentre={isMoved ? reset : undefined} />}
    </>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'box-only' } });
