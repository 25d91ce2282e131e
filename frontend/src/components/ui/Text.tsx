import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { textStyles, useTextColor, type TextColor, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  center?: boolean;
}

const LARGE_FONT_SIZE = 20;

export function Text({ variant = 'body', color = 'ink', center, style, ...props }: TextProps): ReactElement {
  const textStyle = textStyles[variant];
  // As in the system's own type, large text grows less than small text does.
  const growth = textStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={growth}
      style={[textStyle, { color: useTextColor(color) }, center && styles.center, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
