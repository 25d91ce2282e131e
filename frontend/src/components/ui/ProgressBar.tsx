import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'brand' }: ProgressBarProps): ReactElement {
  const { fill, solid } = useTheme().tones[tone];
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: radius.pill },
  bar: { height: '100%', borderRadius: radius.pill },
});
