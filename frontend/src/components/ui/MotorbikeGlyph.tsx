import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

interface MotorbikeGlyphProps {
  size: number;
  color: string;
}

/** Ionicons has only a bicycle. */
export function MotorbikeGlyph({ size, color }: MotorbikeGlyphProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d="M2 15l12 2q4 2 7 1 4-6 12-4l3 6-7 6-2 8h-8l-3-9-11-5Z" fill={color} />
      <G fill="none" stroke={color} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={9} cy={32} r={6.5} />
        <Circle cx={39} cy={32} r={6.5} />
        <Path d="M39 32L31 9h-5M9 32l12-2M35 14h2" />
      </G>
    </Svg>
  );
}
