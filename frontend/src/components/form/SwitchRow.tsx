import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET, radius, space, themedStyles } from '../../theme';
import { Text, Touchable } from '../ui';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is one switch, so that its label is part of the target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: tones.neutral.solid },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onSolid },
}));
