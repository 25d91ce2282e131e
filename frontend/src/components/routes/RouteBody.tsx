import { decodeTrack, elevationProfile, type Route, type Segment } from '@odomark/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useT } from '../../i18n';
import { Card, Section, Skeleton, Text } from '../ui';
import { ElevationChart } from './ElevationChart';
import { HiddenMap } from './HiddenMap';
import { RouteMapCard } from './RouteMapCard';
import { RouteTiles } from './RouteTiles';

interface RouteBodyProps {
  route: Route;
  /** Null until it is loaded. The map shows the route's outline meanwhile. */
  track: readonly Segment[] | null;
  /** Takes the place of the elevation profile when the track cannot be had. */
  failure?: ReactNode;
}

/** The map, figures and elevation of anyone's route. */
export function RouteBody({ route, track, failure }: RouteBodyProps): ReactElement {
  const t = useT();
  const segments = useMemo(() => track ?? decodeTrack(route.thumbnail), [track, route.thumbnail]);
  const profile = useMemo(() => track && elevationProfile(track), [track]);
  if (segments.length === 0) return <HiddenMap />;
  return (
    <>
      <RouteMapCard title={route.title} segments={segments} />
      <RouteTiles figures={route} />
      <Section title={t('routes.elevation.title')}>
        {!track && (failure || <Skeleton height={220} />)}
        {profile && <ElevationChart profile={profile} figures={route} />}
        {track && !profile && (
          <Card>
            <Text variant="small" color="muted">
              {t('routes.elevation.none')}
            </Text>
          </Card>
        )}
      </Section>
    </>
  );
}
