const MEGABYTE = 1024 * 1024;

/** Sizes past which input is refused. Each is set well above real use. */
export const LIMITS = {
  nameLength: 120,
  noteLength: 4000,
  amount: 1_000_000,
  odometerKm: 10_000_000,
  quantity: 100_000,
  reminderLeads: 10,
  reminderLeadDays: 365,
  /** A 24-hour drive at one fix a second is 86,400 points. */
  trackPoints: 200_000,
  trackBytes: 3 * MEGABYTE,
  bodyBytes: 4 * MEGABYTE,
  batchItems: 500,
  pageItems: 200,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 25_000_000,
  photosPerVehicle: 20,
  /** The pull's cursor takes up to 63 characters for each vehicle, and must fit a request line of 8 KB. */
  sharedVehicles: 100,
  importBytes: 20 * MEGABYTE,
} as const;

export const DEFAULT_PROTECTION_RADIUS_M = 300;
export const PROTECTION_RADII_M = [200, 300, 500, 1000, 2000] as const;
