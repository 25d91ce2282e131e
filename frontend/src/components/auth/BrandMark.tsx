import { BRAND_MARK } from '@odomark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, shadow, themedStyles, useTheme } from '../../theme';

export function BrandMark(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={56} height={56} viewBox="0 0 100 100">
        <Path d={BRAND_MARK} fill={colors.onSolid} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { padding: 12, borderRadius: radius.sheet, backgroundColor: colors.brand, boxShadow: shadow.glow },
}));
