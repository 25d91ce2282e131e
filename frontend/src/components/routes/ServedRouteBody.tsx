import { decodeTrack, type RouteDetail } from '@odomark/core';
import { useMemo, type ReactElement } from 'react';
import { useT } from '../../i18n';
import { useServedPhotos } from '../../store/photos';
import { PhotoGallery } from '../photos';
import { Section } from '../ui';
import { RouteBody } from './RouteBody';

/** A route as the server gives it to a viewer. The owner's preview draws the very same. */
export function ServedRouteBody({ route }: { route: RouteDetail }): ReactElement {
  const t = useT();
  const track = useMemo(() => decodeTrack(route.polyline), [route.polyline]);
  const photos = useServedPhotos(route.photoKeys);
  return (
    <>
      <RouteBody route={route} track={track} />
      {photos.length > 0 && (
        <Section title={t('routes.photos')}>
          <PhotoGallery photos={photos} served />
        </Section>
      )}
    </>
  );
}
