import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
}

export function Tag({ label, icon }: TagProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={12} color="neutral" />}
      <Text variant="tag" color="neutral" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.xs,
    backgroundColor: colors.fill,
  },
  label: { flexShrink: 1 },
}));
