import type { DayRange, PeriodUnit, Spending } from '@odomark/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { SeriesChart, type ChartPoint } from '../charts/SeriesChart';
import { Section } from '../ui';
import { CategoryBars } from './CategoryBars';

interface SpendingChartsProps {
  spending: Spending;
  unit: PeriodUnit;
}

export function SpendingCharts({ spending, unit }: SpendingChartsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { currency } = spending;
  const title = t('stats.overTime', { currency });

  function namesOf({ from, to }: DayRange): Pick<ChartPoint, 'mark' | 'label'> {
    if (unit === 'year') return { mark: format.shortMonth(from), label: format.month(from) };
    return {
      mark: `${Number(from.slice(8))}–${Number(to.slice(8))}`,
      label: `${format.shortDay(from)} – ${format.shortDay(to)}`,
    };
  }

  const points = spending.overTime.map((slice) => ({
    ...namesOf(slice),
    value: Number(slice.amount),
    text: format.money(slice.amount, currency),
  }));

  return (
    <>
      <Section title={t('stats.byCategory', { currency })}>
        <CategoryBars spending={spending} />
      </Section>
      <Section title={title}>
        <SeriesChart shape="bars" title={title} points={points} />
      </Section>
    </>
  );
}
