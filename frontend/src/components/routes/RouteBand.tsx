import type { RouteFigures } from '@odomark/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { ValueBand } from '../ui';

interface RouteBandProps {
  figures: RouteFigures;
  ruled?: boolean;
}

export function RouteBand({ figures, ruled }: RouteBandProps): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <ValueBand
      ruled={ruled}
      values={[
        { label: t('routes.figure.distance'), value: format.distance(figures.distanceM).text },
        { label: t('routes.figure.duration'), value: format.duration(figures.movingDurationS) },
        { label: t('routes.figure.climb'), value: format.elevation(figures.elevationGainM).text },
      ]}
    />
  );
}
