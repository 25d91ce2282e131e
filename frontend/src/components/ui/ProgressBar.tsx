import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  track: { alignSelf: 'stretch', height: 8, borderRadius: radius.pill, backgroundColor: tones.brand.fill },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: tones.brand.solid },
}));
