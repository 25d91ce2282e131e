import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space } from '../../theme';

interface FieldRowProps {
  children: ReactNode;
}

const LEAST_FIELD_WIDTH = 130;

/** Fields side by side, stacked where large text needs the room. */
export function FieldRow({ children }: FieldRowProps): ReactElement {
  const flexBasis = LEAST_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={[styles.cell, { flexBasis }]}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
