import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { textStyles, useTextColor, type TextColor, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  center?: boolean;
  /** Inside another text. Android would give the whole line this part's height, and cut off taller letters. */
  nested?: boolean;
}

const LARGE_FONT_SIZE = 20;

export function Text({
  variant = 'body',
  color = 'ink',
  center,
  nested,
  style,
  ...props
}: TextProps): ReactElement {
  const textStyle = textStyles[variant];
  // As in the system's own type, large text grows less than small text does.
  const growth = textStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2;
  // On iOS, a set line height can shrink a fitted text to 4 points although it has room.
  const isHeightFree = nested || props.adjustsFontSizeToFit;
  return (
    <NativeText
      maxFontSizeMultiplier={growth}
      // React Native reads `aria-live` on views only.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        textStyle,
        { color: useTextColor(color) },
        center && styles.center,
        isHeightFree && styles.heightFree,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' }, heightFree: { lineHeight: undefined } });
