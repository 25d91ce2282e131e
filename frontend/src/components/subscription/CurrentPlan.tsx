import { localDay, type Profile } from '@odomark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { usePlan } from '../../store/account';
import { useVehicles } from '../../store/vehicles';
import { space, themedStyles } from '../../theme';
import { Banner, Card, IconTile, Text } from '../ui';

interface CurrentPlanProps {
  profile: Profile;
}

export function CurrentPlan({ profile: { id, planExpiresAt } }: CurrentPlanProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const plan = usePlan();
  const readOnly = useVehicles().filter((vehicle) => vehicle.readOnly && vehicle.ownerId === id).length;
  const paid = plan === 'gtr';
  const quiet = paid ? 'onSolid' : 'muted';
  const end = planExpiresAt
    ? t('subscription.paidUntil', { date: format.day(localDay(Date.parse(planExpiresAt))) })
    : t('subscription.noEnd');
  return (
    <>
      <Card style={[styles.card, paid && styles.paid]}>
        <IconTile icon={paid ? 'sparkles' : 'car-sport'} size={48} />
        <View accessible style={styles.words}>
          <Text variant="caption" color={quiet}>
            {t('subscription.current')}
          </Text>
          <Text variant="headline" color={paid ? 'onSolid' : 'ink'}>
            {t(`common.plan.${plan}`)}
          </Text>
          <Text variant="small" color={quiet}>
            {paid ? end : t('subscription.freeSummary')}
          </Text>
        </View>
      </Card>
      {readOnly > 0 && (
        <Banner
          title={t('subscription.lapsedTitle')}
          message={t('subscription.lapsed', { count: readOnly })}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  paid: { backgroundColor: colors.brand, borderColor: colors.brand },
  words: { flex: 1 },
}));
