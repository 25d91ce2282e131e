import { PLANS, PLAN_LIMITS, type Plan, type PlanLimits } from '@odomark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../i18n';
import { space, themedStyles } from '../../theme';
import { Icon, RowGroup, Text } from '../ui';

type Allowance = number | boolean;

const FEATURES = ['routes', 'vehicles', 'photos', 'members', 'csv', 'excel'] as const;

function allowances(limits: PlanLimits): Record<(typeof FEATURES)[number], Allowance> {
  const { vehicles, photosPerRoute: photos, collaboratorsPerVehicle: members, excelExport: excel } = limits;
  return { routes: true, vehicles, photos, members, csv: true, excel };
}

export function PlanComparison(): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.feature} />
        <View style={styles.cell}>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.1}>
            {t('common.plan.free')}
          </Text>
        </View>
        <View style={[styles.cell, styles.paid]}>
          <Text variant="overline" color="brand">
            {t('subscription.compare.gtr')}
          </Text>
        </View>
      </View>
      {FEATURES.map((feature) => (
        <View key={feature} style={styles.row}>
          <Text style={styles.feature}>{t(`subscription.compare.${feature}`)}</Text>
          {PLANS.map((plan) => (
            <AllowanceCell key={plan} plan={plan} allowance={allowances(PLAN_LIMITS[plan])[feature]} />
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

function AllowanceCell({ plan, allowance }: { plan: Plan; allowance: Allowance }): ReactElement {
  const styles = useStyles();
  const t = useT();
  const color = plan === 'gtr' ? 'brand' : 'muted';
  const isCount = typeof allowance === 'number';
  const spoken = isCount
    ? allowance
    : t(allowance ? 'subscription.compare.included' : 'subscription.compare.notIncluded');
  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`common.plan.${plan}`)}: ${spoken}`}
      style={[styles.cell, plan === 'gtr' && styles.paid]}
    >
      {isCount ? (
        <Text variant="subheading" color={color}>
          {allowance}
        </Text>
      ) : (
        <Icon name={allowance ? 'checkmark' : 'remove'} color={color} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  row: { flexDirection: 'row' },
  feature: { flex: 1, alignSelf: 'center', paddingLeft: 14, paddingVertical: space.sm },
  cell: { width: 68, alignItems: 'center', justifyContent: 'center', paddingVertical: space.sm },
  paid: { backgroundColor: tones.brand.fill },
}));
