import { PLAN_LIMITS, type LimitCode } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { usePlan } from '../../../store/account';
import { space } from '../../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Sheet, type SheetControl } from './Sheet';

interface UpgradeSheetProps {
  sheet: SheetControl;
  limit: LimitCode;
}

const BENEFITS = ['vehicles', 'photos', 'members', 'excel'] as const;

export function UpgradeSheet({ sheet, limit }: UpgradeSheetProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const plan = usePlan();
  const title = t(`subscription.limit.${limit}.title`);

  function openSubscription(): void {
    sheet.onClose();
    navigation.navigate('Subscription');
  }

  if (plan === 'gtr') {
    return (
      <Sheet {...sheet} title={title} footer={<Button label={t('common.done')} onPress={sheet.onClose} />}>
        <Text color="muted">{t(`subscription.limit.${limit}.gtr`, { ...PLAN_LIMITS.gtr })}</Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheet}
      title={title}
      footer={
        <>
          <Button label={t('subscription.see')} icon="sparkles" onPress={openSubscription} />
          <Button label={t('subscription.notNow')} variant="outline" onPress={sheet.onClose} />
        </>
      }
    >
      <Text color="muted">{t(`subscription.limit.${limit}.free`, { ...PLAN_LIMITS.free })}</Text>
      <Card edge="brand">
        <Text variant="overline" color="brand">
          {t('subscription.upgradeFor')}
        </Text>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="checkmark-circle" color="brand" />
            <Text style={styles.words}>{t(`subscription.benefit.${benefit}`, { ...PLAN_LIMITS.gtr })}</Text>
          </View>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
