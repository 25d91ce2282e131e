import type { Fix } from '@odomark/core';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { LocationPermission, LocationService } from '../location';

const TASK = 'odomark-drive';
const FIX_EVERY_MS = 2000;
/** iOS ignores the interval and reports every second. */
const THINNED_BELOW_MS = 1500;
const STALE_AFTER_MS = 15_000;
const LONGEST_CATCH_UP_S = 15;

let startedAt: number | null = null;
let lastPassedAt = 0;

/** For a value that it lacks, iOS reports a negative number and Android a zero. */
function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude, longitude, altitude, altitudeAccuracy, accuracy, speed } = coords;
  const hasAltitude = Platform.OS === 'ios' ? (altitudeAccuracy ?? 0) > 0 : altitude !== 0;
  return {
    lat: latitude,
    lon: longitude,
    alt: hasAltitude ? altitude : null,
    t: timestamp,
    accuracyM: accuracy !== null && accuracy < 0 ? Infinity : accuracy,
    speedMps: speed !== null && speed < 0 ? null : speed,
  };
}

/** The first report after a start can be a remembered one, from another place hours ago. */
function isWanted({ t }: Fix): boolean {
  if (Math.abs(t - lastPassedAt) < THINNED_BELOW_MS) return false;
  const isRemembered = startedAt !== null && t < startedAt - STALE_AFTER_MS;
  [lastPassedAt, startedAt] = [t, null];
  return !isRemembered;
}

async function permission(): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'granted' : 'foregroundOnly';
}

export const expoLocation: LocationService = {
  permission,

  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
    return permission();
  },

  onFixes(receiver) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) => {
      const fixes = (data?.locations ?? []).map(toFix).sort((a, b) => a.t - b.t);
      return receiver(fixes.filter(isWanted));
    });
  },

  start({ title, body }) {
    startedAt = Date.now();
    return Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: FIX_EVERY_MS,
      distanceInterval: 0,
      // Natively true by default, whatever the docs say: iOS would end the drive at a long red light.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
    });
  },

  // Android hands over each fix as a job, and holds jobs back to save power until the app is on screen.
  async catchUp() {
    if (Platform.OS !== 'android') return;
    const recent = Date.now() - 2 * FIX_EVERY_MS;
    for (let waitedS = 0; waitedS < LONGEST_CATCH_UP_S && lastPassedAt < recent; waitedS += 1) {
      const before = lastPassedAt;
      await new Promise((resolve) => setTimeout(resolve, 1000));
      if (lastPassedAt === before) return;
    }
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};
