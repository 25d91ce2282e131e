import { averageSpeedKmh, type RouteFigures } from '@odomark/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { FigureTile, TileGrid } from '../ui';

export function RouteTiles({ figures }: { figures: RouteFigures }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <TileGrid>
      <FigureTile
        label={t('routes.figure.distance')}
        icon="navigate"
        {...format.distance(figures.distanceM)}
      />
      <FigureTile
        label={t('routes.figure.movingTime')}
        icon="time"
        tone="blue"
        value={format.duration(figures.movingDurationS)}
      />
      <FigureTile
        label={t('routes.figure.averageSpeed')}
        icon="speedometer"
        tone="teal"
        {...format.speed(averageSpeedKmh(figures))}
      />
      <FigureTile
        label={t('routes.figure.topSpeed')}
        icon="flash"
        tone="amber"
        {...format.speed(figures.topSpeedKmh)}
      />
      <FigureTile
        label={t('routes.figure.gain')}
        icon="trending-up"
        tone="green"
        {...format.elevation(figures.elevationGainM)}
      />
      <FigureTile
        label={t('routes.figure.loss')}
        icon="trending-down"
        tone="pink"
        {...format.elevation(figures.elevationLossM)}
      />
    </TileGrid>
  );
}
