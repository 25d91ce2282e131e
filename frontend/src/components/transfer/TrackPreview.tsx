import { rowFaultMessage, withoutKnownTracks, withoutShortTracks, type TrackPlan } from '@odomark/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useLanguage, useT } from '../../i18n';
import { useLoaded, useRoutes } from '../../store/entries';
import { importTracks } from '../../store/imports';
import { SwitchRow } from '../form';
import { SkeletonList } from '../ui';
import { FoundTracks, trackTitle } from './FoundTracks';
import { MainAction } from './MainAction';
import { PreviewFrame, type PreviewProps } from './PreviewFrame';
import { TargetVehicle, useTargetVehicle } from './TargetVehicle';

interface TrackPreviewProps extends PreviewProps {
  read: TrackPlan;
}

export function TrackPreview({
  read,
  flow,
  fileName,
  vehicleId: openedFromId,
}: TrackPreviewProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const target = useTargetVehicle('recordRoute', openedFromId);
  const routes = useRoutes();
  const isLoaded = useLoaded('routes');
  const [keepsShort, setKeepsShort] = useState(false);
  const longer = useMemo(() => withoutShortTracks(read), [read]);
  const wanted = keepsShort ? read : longer;
  const { tracks, leftOut } = useMemo(() => withoutKnownTracks(wanted, routes), [wanted, routes]);
  const count = isLoaded ? tracks.length : 0;

  function save(): Promise<void> {
    const vehicleId = target.vehicle?.id ?? null;
    return flow.save(async (onProgress) => {
      const added = await importTracks(wanted, vehicleId, trackTitle, onProgress);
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
      {longer.tracks.length < read.tracks.length && (
        <SwitchRow label={t('transfer.import.keepShort')} value={keepsShort} onChange={setKeepsShort} />
      )}
      {!isLoaded && <SkeletonList count={2} />}
      {count > 0 && <FoundTracks tracks={tracks} />}
    </PreviewFrame>
  );
}
