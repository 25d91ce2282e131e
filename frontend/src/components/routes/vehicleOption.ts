import type { Vehicle } from '@odomark/core';
import { VEHICLE_ICONS } from '../../theme';
import type { Option } from '../ui';

export function vehicleOption({ id, name, kind }: Vehicle): Option<string> {
  return { value: id, label: name, icon: VEHICLE_ICONS[kind] };
}
