import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { useLoaded } from '../../store/entries';
import { EmptyState, Screen, SkeletonList } from '../ui';

/** The screen for a route that is still being read from the phone, or is not there. */
export function MissingRoute(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const isLoaded = useLoaded('routes');
  return (
    <Screen back>
      {isLoaded ? (
        <EmptyState
          icon="map-outline"
          tone="neutral"
          title={t('routes.gone.title')}
          message={t('routes.gone.message')}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <SkeletonList count={3} height={160} />
      )}
    </Screen>
  );
}
