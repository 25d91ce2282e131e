import type { ReactElement } from 'react';
import { SavedPhotos } from '../../src/components/photos';
import { EstimatedCost } from '../../src/components/routes/EstimatedCost';
import { MissingRoute } from '../../src/components/routes/MissingRoute';
import { ProtectionPill } from '../../src/components/routes/ProtectionPill';
import { RouteActions } from '../../src/components/routes/RouteActions';
import { RouteBody } from '../../src/components/routes/RouteBody';
import { RouteMarks } from '../../src/components/routes/RouteMarks';
import { Banner, IconButton, Screen, Section } from '../../src/components/ui';
import { useFormat } from '../../src/format';
import { useT } from '../../src/i18n';
import { useEntry } from '../../src/store/entries';
import { useTrack } from '../../src/store/tracks';
import type { ScreenProps } from '../navigation/params';

export function RouteDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'RouteDetail'>): ReactElement {
  const { id } = params;
  const t = useT();
  const format = useFormat();
  const route = useEntry('routes', id);
  const track = useTrack(id);
  if (!route) return <MissingRoute />;

  const failure = track.error && (
    <Banner
      title={t('routes.map.outlineOnly')}
      message={track.error.message}
      action={{ label: t('common.retry'), onPress: track.retry }}
    />
  );

  return (
    <Screen
      back
      title={route.title}
      subtitle={format.dateTime(route.startedAt)}
      actions={
        <IconButton
          icon="create-outline"
          label={t('routes.form.editTitle')}
          onPress={() => navigation.navigate('RouteForm', { id })}
        />
      }
    >
      <RouteMarks route={route}>
        <ProtectionPill route={route} />
      </RouteMarks>
      <RouteBody route={route} track={track.status === 'ready' ? track.segments : null} failure={failure} />
      <EstimatedCost route={route} />
      <Section title={t('routes.photos')}>
        <SavedPhotos target={{ kind: 'routes', id }} />
      </Section>
      <RouteActions route={route} />
    </Screen>
  );
}
