import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useTextColor,
  type IconName,
  type TextColor,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAction } from './useAction';

const LABEL_COLORS = {
  primary: 'onSolid',
  outline: 'ink',
  tinted: 'brand',
  ghost: 'brand',
  danger: 'onSolid',
  dangerOutline: 'red',
} satisfies Record<string, TextColor>;

interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const action = useAction(props.onPress);
  const busy = props.busy || action.busy;
  const color = LABEL_COLORS[variant];
  const spinnerColor = useTextColor(color);
  return (
    <Touchable
      label={props.accessibilityLabel}
      aria-busy={busy}
      disabled={props.disabled}
      onPress={busy ? undefined : action.run}
      style={[styles.button, styles[size], styles[variant], props.style]}
    >
      {busy && <ActivityIndicator color={spinnerColor} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />}
      <Text variant={size === 'small' ? 'label' : 'subheading'} color={color} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, gap: 6, borderRadius: radius.md },
  medium: { minHeight: 48, paddingHorizontal: space.lg },
  large: { minHeight: 54, paddingHorizontal: space.xl },
  primary: { backgroundColor: colors.brand },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  tinted: { backgroundColor: tones.brand.fill, borderWidth: 1, borderColor: tones.brand.border },
  ghost: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.card, borderWidth: 1, borderColor: tones.red.border },
}));
