import type { ExportContents, Vehicle } from '@odomark/core';
import { VEHICLE_ICONS, type IconName } from '../../theme';
import type { Option } from '../ui';

export const CONTENT_ICONS: Record<ExportContents, IconName> = {
  expenses: 'receipt-outline',
  maintenance: 'construct-outline',
  documents: 'shield-checkmark-outline',
  routes: 'map-outline',
};

export function vehicleOptions(vehicles: readonly Vehicle[]): Option<string>[] {
  return vehicles.map(({ id, name, kind }) => ({ value: id, label: name, icon: VEHICLE_ICONS[kind] }));
}
