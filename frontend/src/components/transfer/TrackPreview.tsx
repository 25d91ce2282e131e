import {
  LIMITS,
  localDay,
  rowFaultMessage,
  withoutKnownTracks,
  type ImportTrack,
  type TrackPlan,
} from '@odomark/core';
import { useMemo, type ReactElement } from 'react';
import { useFormat } from '../../format';
import { useLanguage, useT } from '../../i18n';
import { useLoaded, useRoutes } from '../../store/entries';
import { importTracks } from '../../store/imports';
import { FormSection } from '../form';
import { Banner, Row, RowGroup, SkeletonList } from '../ui';
import { MainAction } from './MainAction';
import { CONTENT_ICONS } from './options';
import { PreviewFrame, type PreviewProps } from './PreviewFrame';
import { TargetVehicle, useTargetVehicle } from './TargetVehicle';

interface TrackPreviewProps extends PreviewProps {
  read: TrackPlan;
}

const LISTED_TRACKS = 30;
const HALF_A_CHARACTER = /[\ud800-\udbff]$/;

export function TrackPreview({
  read,
  flow,
  fileName,
  vehicleId: openedFromId,
}: TrackPreviewProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const target = useTargetVehicle('recordRoute', openedFromId);
  const routes = useRoutes();
  const isLoaded = useLoaded('routes');
  const { tracks, leftOut } = useMemo(() => withoutKnownTracks(read, routes), [read, routes]);
  const count = isLoaded ? tracks.length : 0;

  function titleOf({ name, figures }: ImportTrack): string {
    const day = format.day(localDay(Date.parse(figures.startedAt)));
    return (
      name?.slice(0, LIMITS.nameLength).replace(HALF_A_CHARACTER, '') ||
      t('transfer.import.untitledRoute', { day })
    );
  }

  function detailsOf({ figures: { startedAt, distanceM, movingDurationS } }: ImportTrack): string {
    return [
      format.dateTime(startedAt),
      format.distance(distanceM).text,
      format.duration(movingDurationS),
    ].join(' · ');
  }

  function save(): Promise<void> {
    const vehicleId = target.vehicle?.id ?? null;
    return flow.save(async (onProgress) => {
      const added = await importTracks(read, vehicleId, titleOf, onProgress);
      return { contents: 'routes', count: added.length, vehicleId };
    });
  }

  const footer = (
    <MainAction
      label={
        count > 0
          ? t('transfer.import.submit', { what: t('transfer.count.routes', { count }) })
          : t('transfer.import.title')
      }
      note={tracks.length === 0 ? t('transfer.import.blocked.nothing') : undefined}
      disabled={count === 0}
      onPress={save}
    />
  );

  return (
    <PreviewFrame
      flow={flow}
      fileName={fileName}
      sourceName={t('transfer.import.sources.gpx')}
      leftOut={leftOut}
      describe={(track) => ({
        where: track.name ?? t('transfer.leftOut.unnamedTrack'),
        reason: rowFaultMessage(track, language),
      })}
      footer={footer}
    >
      <TargetVehicle {...target} optional />
      {!isLoaded && <SkeletonList count={2} />}
      {count > 0 && (
        <FormSection title={t('transfer.preview.title')}>
          <RowGroup>
            {tracks.slice(0, LISTED_TRACKS).map((track, index) => (
              <Row
                key={index}
                icon={CONTENT_ICONS.routes}
                tone="blue"
                label={titleOf(track)}
                hint={detailsOf(track)}
              />
            ))}
            {count > LISTED_TRACKS && (
              <Row label={`+ ${t('transfer.count.routes', { count: count - LISTED_TRACKS })}`} />
            )}
          </RowGroup>
          <Banner tone="brand" icon="lock-closed" message={t('transfer.import.doneRoutes')} />
        </FormSection>
      )}
    </PreviewFrame>
  );
}
