import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useT } from '../../i18n';
import { Chips, EmptyState } from '../ui';
import { SharedRouteList } from './SharedRouteList';

export function Feed(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const [scope, setScope] = useState<'all' | 'friends'>('all');
  const empty = (
    <EmptyState
      icon="people-outline"
      title={t('social.feedEmptyTitle')}
      message={t(`social.feedEmpty.${scope}`)}
      action={{
        label: t('social.findFriends'),
        icon: 'person-add',
        onPress: () => navigation.navigate('Friends'),
      }}
    />
  );

  return (
    <>
      <Chips
        label={t('social.feedScope')}
        value={scope}
        onChange={setScope}
        options={[
          { value: 'all', icon: 'earth', label: t('social.everyone') },
          { value: 'friends', icon: 'people', label: t('social.friends') },
        ]}
      />
      <SharedRouteList key={scope} source={{ scope }} empty={empty} />
    </>
  );
}
