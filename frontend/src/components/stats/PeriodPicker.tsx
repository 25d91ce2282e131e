import { periodOf, shiftPeriod, type DayRange, type Period, type PeriodUnit } from '@odomark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { today } from '../../store/clock';
import { space } from '../../theme';
import { IconButton, Segmented, Text } from '../ui';

interface PeriodPickerProps {
  period: Period;
  history: DayRange;
  onChange(period: Period): void;
}

const UNITS: PeriodUnit[] = ['month', 'year'];

export function PeriodPicker({ period, history, onChange }: PeriodPickerProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const lastDayInUse = history.to >= period.from && history.to < period.to ? history.to : period.to;
  return (
    <View style={styles.picker}>
      <Segmented
        label={t('stats.period')}
        options={UNITS.map((value) => ({ value, label: t(`stats.${value}.name`) }))}
        value={period.unit}
        onChange={(unit) => onChange(periodOf(lastDayInUse < today() ? lastDayInUse : today(), unit))}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          variant="outline"
          label={t(`stats.${period.unit}.earlier`)}
          disabled={period.from <= history.from}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <Text variant="heading" center aria-live="polite" style={styles.name}>
          {period.unit === 'month' ? format.month(period.from) : period.from.slice(0, 4)}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="outline"
          label={t(`stats.${period.unit}.later`)}
          disabled={period.to >= today() && period.to >= history.to}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.md },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
