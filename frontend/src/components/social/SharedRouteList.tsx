import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { useSharedRoutes, type RouteSource } from '../../store/shared';
import { space } from '../../theme';
import { Banner, SkeletonList, failureMessage, useAction } from '../ui';
import { NotLoaded } from './NotLoaded';
import { SharedRouteCard } from './SharedRouteCard';

interface SharedRouteListProps {
  source: RouteSource;
  header?: ReactElement;
  empty: ReactElement;
}

export function SharedRouteList({ source, header, empty }: SharedRouteListProps): ReactElement {
  const t = useT();
  const routes = useSharedRoutes(source);
  const refresh = useAction(routes.reload);
  const failure = routes.data && routes.error && (
    <Banner
      message={failureMessage(routes.error)}
      action={{ label: t('common.retry'), onPress: () => routes.reload().then(routes.loadMore) }}
    />
  );

  return (
    <FlashList
      data={routes.data}
      keyExtractor={(route) => route.id}
      renderItem={({ item }) => <SharedRouteCard route={item} />}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      onEndReached={routes.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={routes.data ? empty : <NotLoaded {...routes} />}
      ListFooterComponent={routes.loadingMore ? <SkeletonList count={1} height={120} /> : failure}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
});
