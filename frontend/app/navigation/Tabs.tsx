import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../src/components/ui';
import { useWaitingRequestCount } from '../../src/hooks/useWaitingRequestCount';
import { useT } from '../../src/i18n';
import { space, textStyles, themedStyles, useTheme } from '../../src/theme';
import { tabScreens } from './areaScreens';
import type { TabParams } from './params';
import { screenLayout } from './ScreenLayout';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = { Record: 'navigate-circle', Routes: 'map', Garage: 'car-sport', Profile: 'person' } as const;
const BAR_HEIGHT = 62;

export function Tabs(): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const requests = useWaitingRequestCount();
  const badge = requests > 0 && {
    tabBarBadge: requests,
    tabBarAccessibilityLabel: `${t('common.tabs.Profile')}, ${t('profile.requests', { count: requests })}`,
  };

  return (
    <Tab.Navigator
      initialRouteName="Garage"
      backBehavior="initialRoute"
      screenLayout={screenLayout}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarActiveTintColor: tones.brand.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: textStyles.tag,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
            size={24}
            color={focused ? 'brand' : 'muted'}
          />
        ),
        ...(name === 'Profile' && badge),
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
  badge: {
    color: colors.onSolid,
    backgroundColor: colors.danger,
    fontSize: textStyles.tag.fontSize,
    fontWeight: '700',
  },
}));
