import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ExpenseCategory, VehicleKind, Visibility } from '@odomark/core';
import type { Tone } from './palettes';

export type IconName = keyof typeof Ionicons.glyphMap | 'motorbike';

export const CATEGORY_LOOKS: Record<ExpenseCategory, { icon: IconName; tone: Tone }> = {
  fuel: { icon: 'water', tone: 'brand' },
  charging: { icon: 'flash', tone: 'green' },
  repair: { icon: 'hammer', tone: 'red' },
  insurance: { icon: 'shield-checkmark', tone: 'blue' },
  maintenance: { icon: 'construct', tone: 'amber' },
  tax: { icon: 'receipt', tone: 'pink' },
  parking: { icon: 'location', tone: 'teal' },
  other: { icon: 'pricetag', tone: 'neutral' },
};

export const VISIBILITY_LOOKS: Record<Visibility, { icon: IconName; tone: Tone }> = {
  private: { icon: 'lock-closed', tone: 'neutral' },
  friends: { icon: 'people', tone: 'blue' },
  public: { icon: 'earth', tone: 'green' },
};

export const VEHICLE_ICONS: Record<VehicleKind, IconName> = { car: 'car-sport', motorbike: 'motorbike' };
