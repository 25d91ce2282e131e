import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAction } from './useAction';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** Only where the content does not say what a press does. */
  label?: string;
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { run } = useAction(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={run}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
