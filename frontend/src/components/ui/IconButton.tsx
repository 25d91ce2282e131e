import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TOUCH_TARGET, radius, themedStyles, type IconName, type TextColor } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  /** `overlay` sits on a photo. */
  variant?: 'plain' | 'outline' | 'overlay';
  color?: TextColor;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.plain, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} color={color ?? (variant === 'overlay' ? 'onSolid' : 'ink')} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plain: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  overlay: { backgroundColor: colors.scrim, borderRadius: radius.pill },
}));
