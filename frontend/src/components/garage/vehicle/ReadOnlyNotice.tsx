import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useT } from '../../../i18n';
import { Banner } from '../../ui';

interface ReadOnlyNoticeProps {
  owned: boolean;
}

export function ReadOnlyNotice({ owned }: ReadOnlyNoticeProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const upgrade = {
    label: t('garage.readOnly.upgrade'),
    onPress: (): void => navigation.navigate('Subscription'),
  };
  return (
    <Banner
      icon="lock-closed"
      title={t('garage.readOnly.title')}
      message={t(owned ? 'garage.readOnly.owner' : 'garage.readOnly.member')}
      action={owned ? upgrade : undefined}
    />
  );
}
