import type { ReactElement } from 'react';
import { ServedRouteBody } from '../../src/components/routes/ServedRouteBody';
import { NotLoaded } from '../../src/components/social/NotLoaded';
import { RouteAuthor } from '../../src/components/social/RouteAuthor';
import { SafetyMenu } from '../../src/components/social/SafetyMenu';
import { Banner, Screen } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { useShared } from '../../src/store/shared';
import type { ScreenProps } from '../navigation/params';

export function SharedRouteScreen({ route: { params } }: ScreenProps<'SharedRoute'>): ReactElement {
  const t = useT();
  const shared = useShared('getRoute', { params });
  const route = shared.data;
  return (
    <Screen
      back
      title={route?.title ?? t('social.route')}
      actions={route && <SafetyMenu user={route.author} routeId={route.id} />}
    >
      {route ? (
        <>
          <RouteAuthor route={route} />
          <ServedRouteBody route={route} />
          {route.protectionOn && (
            <Banner tone="brand" icon="shield-checkmark" message={t('social.protected')} />
          )}
        </>
      ) : (
        <NotLoaded {...shared} />
      )}
    </Screen>
  );
}
