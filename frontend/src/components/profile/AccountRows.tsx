import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWaitingRequestCount } from '../../hooks/useWaitingRequestCount';
import { useT } from '../../i18n';
import { useFriendships, usePlan } from '../../store/account';
import { CountBadge, Row, RowGroup } from '../ui';

export function AccountRows(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const plan = usePlan();
  const requests = useWaitingRequestCount();
  const friends = useFriendships().filter(({ status }) => status === 'accepted').length;
  return (
    <RowGroup>
      <Row
        icon="people"
        label={t('profile.friends')}
        hint={requests > 0 ? t('profile.requests', { count: requests }) : undefined}
        value={friends > 0 && requests === 0 ? String(friends) : undefined}
        right={<CountBadge count={requests} />}
        onPress={() => navigation.navigate('Friends')}
      />
      <Row
        icon="sparkles"
        label={t('subscription.title')}
        value={t(`common.plan.${plan}`)}
        onPress={() => navigation.navigate('Subscription')}
      />
    </RowGroup>
  );
}
