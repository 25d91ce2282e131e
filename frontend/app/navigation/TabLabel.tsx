import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge, Text } from '../../src/components/ui';
import { radius, space, themedStyles } from '../../src/theme';
import type { TabBadge } from './useTabBadges';

interface TabLabelProps {
  label: string;
  focused: boolean;
  badge?: TabBadge;
}

/** The badge follows the label, as it does in the tab's spoken name, so that voice control finds what is seen. */
export function TabLabel({ label, focused, badge }: TabLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Text variant="tag" color={focused ? 'brand' : 'muted'} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
      {badge && (
        <View style={styles.badge}>
          {badge.count ? <CountBadge count={badge.count} /> : <View style={styles.dot} />}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: 6 },
  dot: {
    width: 10,
    height: 10,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
