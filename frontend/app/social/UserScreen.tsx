import type { ReactElement } from 'react';
import { NotLoaded } from '../../src/components/social/NotLoaded';
import { SafetyMenu } from '../../src/components/social/SafetyMenu';
import { SharedRouteList } from '../../src/components/social/SharedRouteList';
import { UserHeader } from '../../src/components/social/UserHeader';
import { EmptyState, Screen } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { useShared } from '../../src/store/shared';
import type { ScreenProps } from '../navigation/params';

export function UserScreen({ route: { params } }: ScreenProps<'User'>): ReactElement {
  const t = useT();
  const shared = useShared('getUser', { params });
  const user = shared.data;
  return (
    <Screen back scroll={!user} title={t('social.driver')} actions={user && <SafetyMenu user={user} />}>
      {user ? (
        <SharedRouteList
          source={{ userId: user.id }}
          header={<UserHeader user={user} />}
          empty={
            <EmptyState
              icon="map-outline"
              title={t('social.noRoutesTitle')}
              message={t('social.noRoutesMessage', { name: user.username })}
            />
          }
        />
      ) : (
        <NotLoaded {...shared} />
      )}
    </Screen>
  );
}
