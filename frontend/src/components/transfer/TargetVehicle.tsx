import type { Action, Vehicle } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { useT } from '../../i18n';
import { useVehiclesThatAllow } from '../../store/vehicles';
import { FieldFrame, NO_VEHICLE, Select, vehicleOption } from '../form';

interface Target {
  vehicles: readonly Vehicle[];
  vehicle: Vehicle | undefined;
  onChange(id: string): void;
}

interface TargetVehicleProps extends Target {
  optional?: boolean;
}

/** Of several vehicles none is chosen for the user, since an import into the wrong one is tedious to undo. */
export function useTargetVehicle(action: Action, openedFromId: string | undefined): Target {
  const vehicles = useVehiclesThatAllow(action);
  const [chosenId, onChange] = useState(openedFromId);
  const onlyId = vehicles.length === 1 ? vehicles[0]?.id : undefined;
  return { vehicles, vehicle: vehicles.find(({ id }) => id === (chosenId ?? onlyId)), onChange };
}

export function TargetVehicle({
  vehicles,
  vehicle,
  onChange,
  optional,
}: TargetVehicleProps): ReactElement | null {
  const t = useT();
  if (vehicles.length === 0) return null;
  const label = t('transfer.import.into');
  const options = vehicles.map(vehicleOption);
  if (optional) options.push({ value: NO_VEHICLE, label: t('transfer.import.noVehicle'), icon: 'remove' });
  return (
    <FieldFrame label={label}>
      <Select label={label} options={options} value={vehicle?.id ?? NO_VEHICLE} onChange={onChange} />
    </FieldFrame>
  );
}
