import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { space, themedStyles } from '../../theme';
import { Text } from './Text';

interface ValueBandProps {
  values: readonly { label: string; value: string }[];
  ruled?: boolean;
}

const LEAST_CELL_WIDTH = 78;

export function ValueBand({ values, ruled = true }: ValueBandProps): ReactElement {
  const styles = useStyles();
  const flexBasis = LEAST_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.band, ruled && styles.ruled]}>
      {values.map(({ label, value }) => (
        <View key={label} accessible style={[styles.cell, { flexBasis }]}>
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
  cell: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
