import { economyUnitFor, per100Km, toEconomy } from '@odomark/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { SeriesChart } from '../charts/SeriesChart';
import { Card, Section, Text } from '../ui';
import type { Consumption } from './useVehicleStats';

export function ConsumptionTrend({ unit, trend }: Consumption): ReactElement {
  const t = useT();
  const format = useFormat();
  const title = t('stats.trend', { unit: format.economy(null, unit).unit });
  const points = trend.map((interval) => {
    const rate = per100Km([interval]) ?? 0;
    return {
      value: toEconomy(rate, economyUnitFor(unit, format.units)),
      mark: format.shortDay(interval.closedBy.date),
      label: format.day(interval.closedBy.date),
      text: format.economy(rate, unit).text,
    };
  });

  return (
    <Section title={title}>
      {points.length > 0 ? (
        <SeriesChart shape="line" title={title} points={points} />
      ) : (
        <Card>
          <Text color="muted">{t(unit === 'kWh' ? 'stats.chargeHint' : 'stats.fillHint')}</Text>
        </Card>
      )}
    </Section>
  );
}
