export interface DriveStyle {
  cruiseKmh: number;
  straightM: [low: number, high: number];
  bendRadiusM: [low: number, high: number];
  /** How far one bend turns, in radians. */
  bend: [low: number, high: number];
  stopEveryM: number;
  hillsM: number;
}

export const DRIVE_STYLES = {
  town: {
    cruiseKmh: 48,
    straightM: [120, 600],
    bendRadiusM: [18, 90],
    bend: [0.5, 1.6],
    stopEveryM: 1100,
    hillsM: 14,
  },
  country: {
    cruiseKmh: 84,
    straightM: [100, 900],
    bendRadiusM: [90, 600],
    bend: [0.3, 1.3],
    stopEveryM: 7000,
    hillsM: 45,
  },
  motorway: {
    cruiseKmh: 122,
    straightM: [800, 3500],
    bendRadiusM: [1200, 4000],
    bend: [0.2, 0.7],
    stopEveryM: Infinity,
    hillsM: 30,
  },
  mountain: {
    cruiseKmh: 66,
    straightM: [80, 520],
    bendRadiusM: [25, 160],
    bend: [0.7, 2.7],
    stopEveryM: 15_000,
    hillsM: 130,
  },
} satisfies Record<string, DriveStyle>;

export type DriveKind = keyof typeof DRIVE_STYLES;
