import type { ReactElement } from 'react';
import { VehicleOverview } from '../../src/components/garage/VehicleOverview';
import { NotLoaded } from '../../src/components/social/NotLoaded';
import { SafetyMenu } from '../../src/components/social/SafetyMenu';
import { Screen } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { useServedPhotos } from '../../src/store/photos';
import { useShared } from '../../src/store/shared';
import type { ScreenProps } from '../navigation/params';

const NO_KEYS: string[] = [];

export function VehicleProfileScreen({ route: { params } }: ScreenProps<'VehicleProfile'>): ReactElement {
  const t = useT();
  const shared = useShared('getVehicle', { params });
  const vehicle = shared.data;
  const photos = useServedPhotos(vehicle?.photoKeys ?? NO_KEYS);
  return (
    <Screen
      back
      title={vehicle?.name ?? t('social.vehicle')}
      actions={vehicle && <SafetyMenu user={vehicle.owner} />}
    >
      {vehicle ? <VehicleOverview vehicle={vehicle} photos={photos} served /> : <NotLoaded {...shared} />}
    </Screen>
  );
}
