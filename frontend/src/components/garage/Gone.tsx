import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { EmptyState, Screen } from '../ui';

/** Takes the place of a screen whose vehicle or record was deleted, or is no longer shared. */
export function Gone(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Screen back>
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('garage.gone.title')}
        message={t('garage.gone.message')}
        action={{
          label: t('garage.gone.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Garage' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
