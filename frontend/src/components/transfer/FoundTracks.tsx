import { LIMITS, localDay, type ImportTrack } from '@odomark/core';
import type { ReactElement } from 'react';
import { currentFormat, useFormat } from '../../format';
import { t as translate, useT } from '../../i18n';
import { FormSection } from '../form';
import { Banner, Row, RowGroup } from '../ui';
import { CONTENT_ICONS } from './contentIcons';
import { detailLine } from './detailLine';

interface FoundTracksProps {
  tracks: readonly ImportTrack[];
}

const LISTED_TRACKS = 30;
const HALF_A_CHARACTER = /[\ud800-\udbff]$/;

export function trackTitle({ name, figures }: ImportTrack): string {
  if (name) return name.slice(0, LIMITS.nameLength).replace(HALF_A_CHARACTER, '');
  const day = currentFormat().day(localDay(Date.parse(figures.startedAt)));
  return translate('transfer.import.untitledRoute', { day });
}

export function FoundTracks({ tracks }: FoundTracksProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const unlisted = tracks.length - LISTED_TRACKS;
  return (
    <FormSection title={t('transfer.preview.title')}>
      <RowGroup>
        {tracks.slice(0, LISTED_TRACKS).map((track, index) => {
          const { startedAt, distanceM, movingDurationS } = track.figures;
          const details = [
            format.dateTime(startedAt),
            format.distance(distanceM).text,
            format.duration(movingDurationS),
          ];
          return (
            <Row
              key={index}
              icon={CONTENT_ICONS.routes}
              tone="blue"
              label={trackTitle(track)}
              hint={detailLine(details)}
            />
          );
        })}
        {unlisted > 0 && <Row label={`+ ${t('transfer.count.routes', { count: unlisted })}`} />}
      </RowGroup>
      <Banner tone="brand" icon="lock-closed" message={t('transfer.import.doneRoutes')} />
    </FormSection>
  );
}
