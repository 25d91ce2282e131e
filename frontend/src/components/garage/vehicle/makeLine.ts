import type { Vehicle, VehicleFields } from '@odomark/core';
import { dotted } from '../../../format/words';
import type { Translate } from '../../../i18n';

export function makeAndModel({ make, model }: Pick<VehicleFields, 'make' | 'model'>): string {
  return `${make.trim()} ${model.trim()}`.trim();
}

/** The line above a vehicle's name, which never repeats that name. */
export function makeLine(vehicle: Vehicle, t: Translate): string {
  const built = makeAndModel(vehicle);
  return dotted(
    built && built !== vehicle.name ? built : t(`common.vehicleKind.${vehicle.kind}`),
    vehicle.year,
  );
}
