import type { MaintenanceType } from '@odomark/core';
import { CATEGORY_LOOKS, type IconName, type Tone } from '../../../theme';

export const MAINTENANCE_LOOKS: Record<MaintenanceType, { icon: IconName; tone: Tone }> = {
  service: CATEGORY_LOOKS.maintenance,
  repair: CATEGORY_LOOKS.repair,
  tyres: { icon: 'disc', tone: 'blue' },
  other: { icon: 'build', tone: 'neutral' },
};
