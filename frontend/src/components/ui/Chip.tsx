import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET, radius, space, themedStyles, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  onPress(): unknown;
}

export function Chip({ label, icon, selected = false, role = 'button', ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onSolid' : 'neutral';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: 260, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
}));
