import { DEFAULT_PROTECTION_RADIUS_M, routeFigures } from '@odomark/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen, FormSection } from '../../src/components/form';
import { DraftPhotos } from '../../src/components/photos';
import { useSaveDrive } from '../../src/components/record/useSaveDrive';
import { RouteBand } from '../../src/components/routes/RouteBand';
import { RouteBanner } from '../../src/components/routes/RouteBanner';
import { RouteFormFields } from '../../src/components/routes/RouteFormFields';
import { toRouteFields, toRouteValues, type RouteValues } from '../../src/components/routes/routeValues';
import { Card } from '../../src/components/ui';
import { useFormat } from '../../src/format';
import { useT } from '../../src/i18n';
import { useDrive, type DriveView } from '../../src/recording';
import { useProfile } from '../../src/store/account';
import { useMay, useVehicle } from '../../src/store/vehicles';
import type { ScreenProps } from '../navigation/params';

function partOfDay(instant: string): 'morning' | 'afternoon' | 'evening' | 'night' {
  const hour = new Date(instant).getHours();
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function SaveRouteScreen({ navigation }: ScreenProps<'SaveRoute'>): ReactElement | null {
  // Held, so that the form stays whole while it slides away after the drive is gone.
  const [drive] = useState(useDrive((whole) => (whole.status === 'stopped' ? whole : null)));

  useEffect(() => {
    if (!drive) navigation.goBack();
  }, [drive, navigation]);

  return (
    drive && (
      <SaveRouteForm drive={drive} onSaved={() => navigation.replace('RouteDetail', { id: drive.routeId })} />
    )
  );
}

interface SaveRouteFormProps {
  drive: DriveView;
  onSaved(): void;
}

function SaveRouteForm({ drive, onSaved }: SaveRouteFormProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const vehicle = useVehicle(drive.vehicleId);
  const [figures] = useState(() => routeFigures(drive.segments));
  const [photos, setPhotos] = useState<string[]>([]);
  const { save, discard } = useSaveDrive(drive, figures);
  const form = useForm<RouteValues>({
    defaultValues: toRouteValues({
      vehicleId: useMay(vehicle, 'recordRoute') ? drive.vehicleId : null,
      title: t(`record.suggestedTitle.${vehicle?.kind ?? 'car'}.${partOfDay(figures.startedAt)}`),
      visibility: useProfile()?.defaultVisibility ?? 'private',
      protectionOn: true,
      protectionRadiusM: DEFAULT_PROTECTION_RADIUS_M,
    }),
  });

  return (
    <FormScreen
      form={form}
      title={t('record.save.title')}
      subtitle={format.dateTime(figures.startedAt)}
      unsaved={photos.length > 0}
      secondary={{ label: t('common.discard'), icon: 'trash-outline', onPress: discard }}
      onSubmit={(values) => save(toRouteFields(values), photos)}
      onSaved={onSaved}
    >
      <Card>
        <RouteBanner thumbnail={figures.thumbnail} />
        <RouteBand figures={figures} ruled={false} />
      </Card>
      <RouteFormFields control={form.control} />
      <FormSection title={t('routes.photos')}>
        <DraftPhotos kind="routes" uris={photos} onChange={setPhotos} />
      </FormSection>
    </FormScreen>
  );
}
