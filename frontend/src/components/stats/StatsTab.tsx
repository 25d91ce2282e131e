import { periodOf, type Period, type Vehicle } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { useT } from '../../i18n';
import { EmptyState, ScreenScroll, SkeletonList } from '../ui';
import { ConsumptionTrend } from './ConsumptionTrend';
import { DrivingFigures } from './DrivingFigures';
import { KeyFigures } from './KeyFigures';
import { PeriodPicker } from './PeriodPicker';
import { SpendingCharts } from './SpendingCharts';
import { useVehicleStats } from './useVehicleStats';

interface StatsTabProps {
  vehicle: Vehicle;
}

export function StatsTab({ vehicle }: StatsTabProps): ReactElement {
  return (
    <ScreenScroll>
      <Stats vehicle={vehicle} />
    </ScreenScroll>
  );
}

function Stats({ vehicle }: StatsTabProps): ReactElement {
  const t = useT();
  const stats = useVehicleStats(vehicle);
  const [chosen, setChosen] = useState<Period>();
  if (!stats) return <SkeletonList count={4} />;
  if (!stats.history)
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('stats.emptyTitle')}
        message={t('stats.emptyMessage')}
      />
    );

  const period = chosen ?? periodOf(stats.history.to, 'month');
  const figures = stats.during(period);
  const periodKey = period.from + period.unit;
  return (
    <>
      <PeriodPicker period={period} history={stats.history} onChange={setChosen} />
      <KeyFigures {...figures} />
      {figures.spending.map((spending) => (
        <SpendingCharts key={periodKey + spending.currency} spending={spending} unit={period.unit} />
      ))}
      {figures.consumption.map((consumption) => (
        <ConsumptionTrend key={periodKey + consumption.unit} {...consumption} />
      ))}
      <DrivingFigures {...figures.driving} />
    </>
  );
}
