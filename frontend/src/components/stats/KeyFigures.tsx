import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { unbroken } from '../../format/words';
import { useT } from '../../i18n';
import { Banner, FigureTile, TileGrid } from '../ui';
import type { PeriodStats } from './useVehicleStats';

export function KeyFigures({ spending, consumption }: PeriodStats): ReactElement {
  const t = useT();
  const format = useFormat();
  const { distanceUnit } = format.units;

  const spent = spending.map(({ amount, currency }) => (
    <FigureTile
      key={currency}
      icon="wallet"
      tone="green"
      label={t('stats.spent')}
      value={format.money(amount, currency)}
    />
  ));
  const perDistance = spending.flatMap(({ perKm, currency }) =>
    perKm === null ? (
      []
    ) : (
      <FigureTile
        key={`per ${currency}`}
        icon="speedometer"
        tone="amber"
        label={t(`stats.costPer.${distanceUnit}`)}
        value={format.costPerDistance(perKm, currency).value}
      />
    ),
  );
  const economy = consumption.map(({ unit, inPeriod, overall }) => {
    const shown = format.economy(inPeriod, unit);
    const allTime = format.economy(overall, unit);
    return (
      <FigureTile
        key={unit}
        icon={unit === 'kWh' ? 'flash' : 'water'}
        tone="brand"
        label={t('stats.consumption')}
        value={shown.value}
        unit={shown.unit}
        note={
          allTime.value === shown.value ? undefined : t('stats.overall', { figure: unbroken(allTime.text) })
        }
      />
    );
  });

  return (
    <>
      <TileGrid>{[...spent, ...perDistance, ...economy]}</TileGrid>
      {perDistance.length === 0 && (
        <Banner
          tone="blue"
          icon="information-circle"
          message={t(spent.length === 0 ? 'stats.noSpending' : `stats.costPerHint.${distanceUnit}`)}
        />
      )}
    </>
  );
}
