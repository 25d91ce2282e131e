import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTextColor, type IconName, type TextColor } from '../../theme';
import { MotorbikeGlyph } from './MotorbikeGlyph';

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Hidden from screen readers: whatever holds the icon carries the label. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  const tint = useTextColor(color);
  if (name === 'motorbike') return <MotorbikeGlyph size={size} color={tint} />;
  return <Ionicons name={name} size={size} color={tint} aria-hidden />;
}
