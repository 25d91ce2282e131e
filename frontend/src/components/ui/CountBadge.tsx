import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
}

export function CountBadge({ count }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="tag" color="onSolid">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
