import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  /** Takes the place of the dot. */
  icon?: IconName;
}

export function Pill({ label, tone = 'brand', icon }: PillProps): ReactElement {
  const { fill, solid } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon ? (
        <Icon name={icon} size={12} color={tone} />
      ) : (
        <View style={[styles.dot, { backgroundColor: solid }]} />
      )}
      <Text variant="tag" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
