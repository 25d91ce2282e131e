import type { Route } from '@odomark/core';
import type { ReactElement } from 'react';
import { MissingRoute } from '../../src/components/routes/MissingRoute';
import { ServedRouteBody } from '../../src/components/routes/ServedRouteBody';
import { Banner, Button, EmptyState, ErrorState, Screen, SkeletonList } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { useEntry, usePending } from '../../src/store/entries';
import { syncNow } from '../../src/store/online';
import { useRoutePreview } from '../../src/store/routePreview';
import type { ScreenProps } from '../navigation/params';

export function RoutePreviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'RoutePreview'>): ReactElement {
  const t = useT();
  const route = useEntry('routes', params.id);
  // Until then the server would show the route as it was before the change.
  const isPending = usePending(params.id);
  if (!route) return <MissingRoute />;

  return (
    <Screen
      back
      title={t('routes.preview.title')}
      subtitle={route.title}
      footer={
        <Button
          variant="tinted"
          icon="create-outline"
          label={t('routes.form.editTitle')}
          onPress={() => navigation.navigate('RouteForm', params)}
        />
      }
    >
      {isPending ? (
        <EmptyState
          icon="cloud-upload-outline"
          tone="neutral"
          title={t('routes.preview.waitingTitle')}
          message={t('routes.preview.waitingMessage')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: syncNow }}
        />
      ) : (
        <Preview key={route.updatedAt} route={route} />
      )}
    </Screen>
  );
}

function Preview({ route }: { route: Route }): ReactElement {
  const t = useT();
  const { answer, retry } = useRoutePreview(route.id);
  if (!answer) return <SkeletonList count={3} height={160} />;
  if (!answer.route) return <ErrorState error={answer.error} onRetry={retry} />;

  const title = route.visibility === 'private' ? t('routes.preview.private') : undefined;
  return (
    <>
      {route.protectionOn ? (
        <Banner tone="brand" icon="shield-checkmark" title={title} message={t('routes.preview.protected')} />
      ) : (
        <Banner title={title} message={t('routes.protection.exposed')} />
      )}
      <ServedRouteBody route={answer.route} />
    </>
  );
}
