import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { space, textStyles, themedStyles, useTheme } from '../../src/theme';
import { tabScreens } from './areaScreens';
import type { TabParams } from './params';
import { screenLayout } from './ScreenLayout';
import { useTabBadges } from './useTabBadges';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = { Record: 'navigate-circle', Routes: 'map', Garage: 'car-sport', Profile: 'person' } as const;
const BAR_HEIGHT = 62;

export function Tabs(): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const badges = useTabBadges();

  return (
    <Tab.Navigator
      initialRouteName="Garage"
      backBehavior="initialRoute"
      screenLayout={screenLayout}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: [t(`common.tabs.${name}`), badges[name]?.label].filter(Boolean).join(', '),
        tabBarActiveTintColor: tones.brand.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadge: badges[name] && (badges[name].count ?? ''),
        tabBarBadgeStyle: [styles.badge, badges[name]?.count === undefined && styles.dot],
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
            size={24}
            color={focused ? 'brand' : 'muted'}
          />
        ),
      })}
    >
      {tabScreens.map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { paddingTop: space.xs, borderTopWidth: 1, elevation: 0 },
  label: { ...textStyles.tag, fontFamily: 'System' },
  dot: { top: 0, end: 0, minWidth: 10, height: 10 },
  badge: {
    fontFamily: 'System',
    color: colors.onSolid,
    backgroundColor: colors.danger,
    fontSize: textStyles.tag.fontSize,
    fontWeight: '700',
  },
}));
