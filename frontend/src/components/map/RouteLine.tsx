import type { Segment } from '@odomark/core';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { projection, type Camera, type Pixel, type Size } from './camera';
import { routePath } from './paths';

interface RouteLineProps {
  segments: readonly Segment[];
  camera: Camera;
  size: Size;
  look: 'thumbnail' | 'finished' | 'live';
}

const SCALES = { thumbnail: 0.6, finished: 1, live: 1.2 };
const ROUNDED = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function RouteLine({ segments, camera, size, look }: RouteLineProps): ReactElement | null {
  const { colors, tones } = useTheme();
  const project = projection(camera, size);
  const [first, beforeLast, last] = [segments[0]?.[0], segments.at(-1)?.at(-2), segments.at(-1)?.at(-1)];
  const scale = SCALES[look];
  const placed = ({ x, y }: Pixel): string => `translate(${x} ${y}) scale(${scale})`;
  if (!first || !last) {
    const middle = project(camera.centre);
    return look === 'live' ? (
      <G transform={placed(middle)}>
        <PositionMark from={middle} to={middle} />
      </G>
    ) : null;
  }

  const line = routePath(segments, camera, size);
  const ring = { stroke: colors.card, strokeWidth: 3 };
  return (
    <>
      <Path d={line} {...ROUNDED} stroke={colors.card} strokeWidth={8 * scale} />
      <Path testID="route-line" d={line} {...ROUNDED} stroke={tones.brand.solid} strokeWidth={4 * scale} />
      <G transform={placed(project(first))}>
        <Circle r={8} fill={tones.green.solid} {...ring} />
      </G>
      <G transform={placed(project(last))}>
        {look === 'live' ? (
          <PositionMark from={project(beforeLast ?? last)} to={project(last)} />
        ) : (
          <Circle r={8} fill={colors.ink} {...ring} />
        )}
        {look === 'finished' && <Rect x={-2.5} y={-2.5} width={5} height={5} rx={1} fill={colors.card} />}
      </G>
    </>
  );
}

/** An arrow along the last leg, or a dot for a vehicle that is standing. */
function PositionMark({ from, to }: { from: Pixel; to: Pixel }): ReactElement {
  const { colors, tones } = useTheme();
  const degrees = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  return (
    <>
      <Circle r={26} fill={tones.brand.solid} fillOpacity={0.16} />
      <Circle r={13} fill={colors.brand} stroke={colors.onSolid} strokeWidth={3} />
      {from.x === to.x && from.y === to.y ? (
        <Circle r={4} fill={colors.onSolid} />
      ) : (
        <Path d="M7 0L-5 5.5L-2.5 0L-5 -5.5Z" fill={colors.onSolid} transform={`rotate(${degrees})`} />
      )}
    </>
  );
}
