import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALL, matches, type RouteFilter } from '../../src/components/routes/routeFilter';
import { RouteList } from '../../src/components/routes/RouteList';
import { Feed } from '../../src/components/social/Feed';
import { Screen, Segmented } from '../../src/components/ui';
import { useFormat } from '../../src/format';
import { useT } from '../../src/i18n';
import { useRoutes } from '../../src/store/entries';
import { useVehicle } from '../../src/store/vehicles';
import { space } from '../../src/theme';
import type { TabScreenProps } from '../navigation/screenSet';

export function RoutesScreen({ navigation, route: { params } }: TabScreenProps<'Routes'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const [segment, setSegment] = useState<'mine' | 'feed'>('mine');
  const [visibility, setVisibility] = useState<RouteFilter['visibility']>(ALL);
  // A link to a vehicle's routes has to show them, even if the tab was left on the feed.
  const [seenParams, setSeenParams] = useState(params);
  if (params !== seenParams) {
    setSeenParams(params);
    setSegment('mine');
  }
  const vehicleId = useVehicle(params?.vehicleId)?.id ?? ALL;
  const routes = useRoutes();
  const shown = useMemo(
    () => routes.filter((route) => matches(route, { vehicleId, visibility })),
    [routes, vehicleId, visibility],
  );
  const distance = format.distance(shown.reduce((sum, route) => sum + route.distanceM, 0)).text;

  function filterBy(filter: RouteFilter): void {
    navigation.setParams({ vehicleId: filter.vehicleId });
    setVisibility(filter.visibility);
  }

  const segments = (
    <View style={styles.segments}>
      <Segmented
        label={t('routes.show')}
        value={segment}
        onChange={setSegment}
        options={[
          { value: 'mine', label: t('routes.mine'), icon: 'map-outline' },
          { value: 'feed', label: t('routes.feed'), icon: 'people-outline' },
        ]}
      />
    </View>
  );

  const isCounted = segment === 'mine' && routes.length > 0;
  return (
    <Screen
      scroll={false}
      title={t('common.tabs.Routes')}
      subtitle={isCounted ? t('routes.count', { count: shown.length, distance }) : undefined}
      top={segments}
    >
      {segment === 'feed' ? (
        <Feed />
      ) : (
        <RouteList shown={shown} filter={{ vehicleId, visibility }} onFilter={filterBy} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: space.gutter, paddingBottom: space.xs } });
