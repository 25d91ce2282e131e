import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Text } from '../../ui';

interface ListHeadingProps {
  title: string;
  total?: string;
}

export function ListHeading({ title, total }: ListHeadingProps): ReactElement {
  return (
    <View accessible role="heading" style={styles.heading}>
      <Text variant="subheading">{title}</Text>
      {total !== undefined && (
        <Text variant="label" color="muted" style={styles.total}>
          {total}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  total: { maxWidth: '100%' },
});
