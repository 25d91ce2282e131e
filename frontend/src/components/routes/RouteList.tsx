import type { Route } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStretch } from '../../hooks/useStretch';
import { useT } from '../../i18n';
import { useLoaded, useRoutes } from '../../store/entries';
import { syncNow } from '../../store/online';
import { space } from '../../theme';
import { EmptyState, ScreenScroll, SkeletonList, useAction } from '../ui';
import { RouteCard } from './RouteCard';
import { NO_FILTER } from './routeFilter';
import { RouteFilters, type RouteFilterProps } from './RouteFilters';
import { SnapshotTaker } from './SnapshotTaker';

interface RouteListProps extends RouteFilterProps {
  shown: readonly Route[];
}

// A new route belongs at the top, in view, and not above the row that was first before it.
const KEEP_TOP_IN_VIEW = { disabled: true };

const renderRoute = ({ item }: { item: Route }): ReactElement => <RouteCard route={item} />;
const keyOf = (route: Route): string => route.id;

export function RouteList({ shown, filter, onFilter }: RouteListProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const isLoaded = useLoaded('routes');
  const hasRoutes = useRoutes().length > 0;
  const refresh = useAction(syncNow);
  const { count, growingFrom } = useStretch();
  const given = useMemo(() => shown.slice(0, count), [shown, count]);

  if (!hasRoutes) {
    const record = (): void => navigation.navigate('Tabs', { screen: 'Record' });
    return (
      <ScreenScroll>
        {isLoaded ? (
          <EmptyState
            icon="map-outline"
            title={t('routes.empty.title')}
            message={t('routes.empty.message')}
            action={{ label: t('routes.empty.action'), icon: 'navigate', onPress: record }}
          />
        ) : (
          <SkeletonList count={3} height={160} />
        )}
      </ScreenScroll>
    );
  }

  return (
    <>
      {isLoaded && <SnapshotTaker />}
      <FlashList
        data={given}
        {...growingFrom(given.length)}
        renderItem={renderRoute}
        keyExtractor={keyOf}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={KEEP_TOP_IN_VIEW}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        ListHeaderComponent={<RouteFilters filter={filter} onFilter={onFilter} />}
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            tone="neutral"
            title={t('routes.noMatch.title')}
            action={{ label: t('routes.noMatch.action'), onPress: () => onFilter(NO_FILTER) }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.gutter, paddingBottom: space.sm } });
