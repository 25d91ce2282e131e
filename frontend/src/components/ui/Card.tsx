import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, themedStyles, useTheme, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?(): unknown;
  edge?: Tone;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, edge, padded = true, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    edge && [styles.edge, { borderLeftColor: tones[edge].solid }],
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: 14, gap: 10 },
  clipped: { overflow: 'hidden' },
  edge: { borderLeftWidth: 3 },
}));
