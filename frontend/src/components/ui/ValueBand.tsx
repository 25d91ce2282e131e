import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import { Text } from './Text';

interface ValueBandProps {
  values: readonly { label: string; value: string }[];
  ruled?: boolean;
}

export function ValueBand({ values, ruled = true }: ValueBandProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.band, ruled && styles.ruled]}>
      {values.map(({ label, value }) => (
        <View key={label} accessible style={styles.cell}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="subheading">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  ruled: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', gap: 2 },
}));
