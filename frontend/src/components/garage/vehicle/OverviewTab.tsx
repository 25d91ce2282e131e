import type { Vehicle } from '@odomark/core';
import type { ReactElement } from 'react';
import { useT } from '../../../i18n';
import { usePhotos } from '../../../store/photos';
import { useMay } from '../../../store/vehicles';
import { SavedPhotos, useAddPhotos } from '../../photos';
import { ScreenScroll, Section } from '../../ui';
import { VehicleOverview } from '../VehicleOverview';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { VehicleActions } from './VehicleActions';

interface OverviewTabProps {
  vehicle: Vehicle;
}

export function OverviewTab({ vehicle }: OverviewTabProps): ReactElement {
  const t = useT();
  const target = { kind: 'vehicles', id: vehicle.id } as const;
  const photos = usePhotos(target);
  const addPhotos = useAddPhotos(target);
  const mayEdit = useMay(vehicle, 'edit');
  const mayRestrict = useMay(vehicle, 'restrict');

  return (
    <ScreenScroll>
      {vehicle.readOnly && <ReadOnlyNotice owned={mayRestrict} />}
      <VehicleOverview
        vehicle={vehicle}
        photos={photos}
        served={vehicle.membership !== null}
        onAddPhoto={mayEdit ? addPhotos : undefined}
      />
      {mayRestrict && !mayEdit && photos.length > 0 && (
        <Section title={t('garage.section.photos')}>
          <SavedPhotos target={target} canAdd={false} />
        </Section>
      )}
      <VehicleActions vehicle={vehicle} />
    </ScreenScroll>
  );
}
