export const VISIBILITIES = ['private', 'friends', 'public'] as const;
export const VEHICLE_KINDS = ['car', 'motorbike'] as const;
export const FUEL_TYPES = ['petrol', 'diesel', 'electric', 'hybrid', 'lpg'] as const;
export const EXPENSE_CATEGORIES = [
  'fuel',
  'charging',
  'repair',
  'insurance',
  'maintenance',
  'tax',
  'parking',
  'other',
] as const;
export const QUANTITY_UNITS = ['L', 'kWh', 'kg'] as const;
export const MAINTENANCE_TYPES = ['service', 'repair', 'tyres', 'other'] as const;
export const DOCUMENT_TYPES = ['insurance', 'inspection', 'other'] as const;
export const RECORDS_ACCESS = ['none', 'view', 'edit'] as const;
export const PLANS = ['free', 'gtr'] as const;
export const LANGUAGES = ['en', 'fr', 'de'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['L', 'usGal', 'ukGal'] as const;
export const ECONOMY_UNITS = ['lPer100Km', 'kmPerL', 'usMpg', 'ukMpg'] as const;
export const ENERGY_ECONOMY_UNITS = ['kWhPer100Km', 'miPerKWh'] as const;
export const SOCIAL_PROVIDERS = ['apple', 'google'] as const;
export const STORE_PLATFORMS = ['ios', 'android'] as const;
export const REPORT_REASONS = ['offensive', 'privacy', 'dangerous', 'spam', 'other'] as const;

export type Visibility = (typeof VISIBILITIES)[number];
export type VehicleKind = (typeof VEHICLE_KINDS)[number];
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];
export type MaintenanceType = (typeof MAINTENANCE_TYPES)[number];
export type DocumentType = (typeof DOCUMENT_TYPES)[number];
export type Plan = (typeof PLANS)[number];
export type Language = (typeof LANGUAGES)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type EconomyUnit = (typeof ECONOMY_UNITS)[number];
export type EnergyEconomyUnit = (typeof ENERGY_ECONOMY_UNITS)[number];
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];
export type StorePlatform = (typeof STORE_PLATFORMS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];
