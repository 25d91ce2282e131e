import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { Camera, Size } from './camera';
import { gridPath } from './paths';

interface MapGroundProps {
  camera: Camera;
  size: Size;
  squareM: number;
  /** Divides each square into finer ones. */
  fine?: boolean;
}

export function MapGround({ camera, size, squareM, fine }: MapGroundProps): ReactElement {
  const { tones } = useTheme();
  const wash = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={wash} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={tones.brand.fill} stopOpacity={0.75} />
          <Stop offset={1} stopColor={tones.blue.fill} stopOpacity={0.75} />
        </LinearGradient>
      </Defs>
      <Rect {...size} fill={`url(#${wash})`} />
      {fine && (
        <Path d={gridPath(camera, size, squareM / 4)} stroke={tones.brand.solid} strokeOpacity={0.05} />
      )}
      <Path d={gridPath(camera, size, squareM)} stroke={tones.brand.solid} strokeOpacity={0.1} />
    </>
  );
}
