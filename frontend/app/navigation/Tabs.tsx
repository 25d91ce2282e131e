import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { space } from '../../src/theme';
import { tabScreens } from './areaScreens';
import type { TabParams } from './params';
import { screenLayout } from './ScreenLayout';
import { TabLabel } from './TabLabel';
import { useTabBadges } from './useTabBadges';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = { Record: 'navigate-circle', Routes: 'map', Garage: 'car-sport', Profile: 'person' } as const;
const BAR_HEIGHT = 62;

export function Tabs(): ReactElement {
  const t = useT();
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
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
        tabBarLabel: ({ children, focused }) => (
          <TabLabel label={children} focused={focused} badge={badges[name]} />
        ),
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

const styles = StyleSheet.create({ bar: { paddingTop: space.xs, borderTopWidth: 1, elevation: 0 } });
