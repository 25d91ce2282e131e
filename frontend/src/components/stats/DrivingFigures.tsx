import type { DrivingTotals } from '@odomark/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { Card, Section, Text, ValueBand } from '../ui';

export function DrivingFigures({ distanceM, movingDurationS, trips }: DrivingTotals): ReactElement {
  const t = useT();
  const format = useFormat();
  const values = [
    { label: t('stats.distance'), value: format.distance(distanceM).text },
    { label: t('stats.time'), value: format.duration(movingDurationS) },
    { label: t('stats.trips'), value: format.number(trips) },
  ];
  return (
    <Section title={t('stats.driving')}>
      <Card>
        {trips > 0 ? (
          <ValueBand values={values} ruled={false} />
        ) : (
          <Text color="muted">{t('stats.noDrives')}</Text>
        )}
      </Card>
    </Section>
  );
}
