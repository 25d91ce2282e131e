import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { space, textStyles, themedStyles, useTheme, type IconName } from '../../theme';
import { Icon } from './Icon';
import { InputBox } from './InputBox';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  unit?: string;
  invalid?: boolean;
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  unit,
  invalid,
  right,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <InputBox focused={focused} invalid={invalid}>
      {icon && <Icon name={icon} size={18} color={focused ? 'brand' : 'muted'} />}
      <TextInput
        aria-label={label}
        accessibilityHint={unit}
        placeholderTextColor={colors.muted}
        cursorColor={tones.brand.solid}
        maxFontSizeMultiplier={2}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {unit ? (
        <Text variant="label" color="muted">
          {unit}
        </Text>
      ) : null}
      {right}
    </InputBox>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    ...textStyles.input,
    position: 'relative',
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colors.ink,
    // iOS reuses fields, and one with no spacing of its own keeps that of the sign-in code.
    letterSpacing: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
}));
