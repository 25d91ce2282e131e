import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import { Text } from '../ui';

interface ScaleBarProps {
  label: string;
  width: number;
}

export function ScaleBar({ label, width }: ScaleBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="map-scale" aria-hidden style={styles.scale}>
      <Text variant="tag" color="muted">
        {label}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scale: { position: 'absolute', left: space.md, bottom: space.md, pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
}));
