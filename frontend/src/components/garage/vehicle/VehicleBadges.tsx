import type { Vehicle } from '@odomark/core';
import type { ReactElement } from 'react';
import { useT } from '../../../i18n';
import { usePending } from '../../../store/entries';
import { useMay } from '../../../store/vehicles';
import { PendingMark, Pill } from '../../ui';

interface VehicleBadgesProps {
  vehicle: Vehicle;
}

/** How the user stands to a vehicle. An outsider gets none. */
export function VehicleBadges({ vehicle }: VehicleBadgesProps): ReactElement {
  const t = useT();
  const owned = useMay(vehicle, 'delete');
  const pending = usePending(vehicle.id);
  return (
    <>
      {owned && <Pill tone="green" label={t('garage.badge.owned')} />}
      {vehicle.membership && <Pill tone="blue" icon="people" label={t('garage.badge.shared')} />}
      {vehicle.readOnly && <Pill tone="amber" icon="lock-closed" label={t('garage.badge.readOnly')} />}
      {pending && <PendingMark />}
    </>
  );
}
