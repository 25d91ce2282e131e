import type { VehicleKind } from '@odomark/core';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

interface VehicleSilhouetteProps {
  kind: VehicleKind;
  width: number;
}

const SHAPES = {
  car: {
    body: 'M13 58V47q0-8 9-10l22-4 20-15q4-3 10-3h44q7 0 12 4l19 15 26 5q12 3 12 13v6q0 4-4 4H17q-4 0-4-4Z',
    glass: 'M55 34l15-12q2-2 6-2h19v14ZM100 20h18q5 0 8 3l14 11h-40Z',
    frame: 'M175 46h6M18 44h5',
    wheels: [51, 151],
    wheelRadius: 10,
  },
  motorbike: {
    body: 'M42 25l30 3q10 5 20 1 10-13 28-8l9 9-12 14-6 15H85L74 41l-23-7Z',
    glass: 'M90 41h18l-3 11H94Z',
    frame: 'M144 57L125 12l-12-3M58 57l28-6M133 18l2 6',
    wheels: [58, 144],
    wheelRadius: 15,
  },
};

const ROAD = 72;

/** Stands where a vehicle's photo will go. */
export function VehicleSilhouette({ kind, width }: VehicleSilhouetteProps): ReactElement {
  const { solid, fill, border } = useTheme().tones.brand;
  const { body, glass, frame, wheels, wheelRadius } = SHAPES[kind];
  return (
    <Svg width={width} height={width * 0.4} viewBox="0 0 200 80" aria-hidden>
      <Path d={body} fill={border} />
      <Path d={glass} fill={fill} />
      <G stroke={solid} strokeLinecap="round" strokeLinejoin="round">
        <Path d={`M4 ${ROAD + 4}h192`} stroke={border} strokeWidth={2} />
        {wheels.map((x) => (
          <Circle key={x} cx={x} cy={ROAD - wheelRadius} r={wheelRadius} fill={fill} strokeWidth={6} />
        ))}
        <Path d={frame} fill="none" strokeWidth={4} />
      </G>
    </Svg>
  );
}
