import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';

interface InputBoxProps {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The outline that text, date and select fields share. */
export function InputBox({ focused, invalid, children }: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={[styles.outline, focused && styles.focused, invalid && styles.invalid]} />
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
  },
  // A layer of its own, so that the thicker focus border moves nothing.
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, borderColor: tones.brand.solid },
  invalid: { borderColor: tones.red.solid },
}));
