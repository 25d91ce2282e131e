import type { Vehicle } from '@odomark/core';
import { VEHICLE_ICONS } from '../../theme';
import type { Option } from '../ui';

/** The value of the option that stands for no vehicle. */
export const NO_VEHICLE = 'none';

export function vehicleOption({ id, name, kind }: Vehicle): Option<string> {
  return { value: id, label: name, icon: VEHICLE_ICONS[kind] };
}
