import { decodeTrack } from '@odomark/core';
import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { frame, type Size } from './camera';
import { MapGround } from './MapGround';
import { RouteLine } from './RouteLine';

interface RouteSketchProps extends Size {
  thumbnail: string;
}

const SQUARE = 21;
const PADDING_SHARE = 0.28;

/** A route's thumbnail line, for a card. */
export const RouteSketch = memo(function RouteSketch({ thumbnail, ...size }: RouteSketchProps): ReactElement {
  const segments = decodeTrack(thumbnail);
  const padding = size.height * PADDING_SHARE;
  const camera = frame(segments, { width: size.width - padding, height: size.height - padding });
  return (
    <Svg {...size} aria-hidden>
      <MapGround camera={camera} size={size} squareM={SQUARE * camera.metresPerPixel} />
      <RouteLine segments={segments} camera={camera} size={size} look="thumbnail" />
    </Svg>
  );
});
