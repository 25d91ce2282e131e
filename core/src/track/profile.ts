import { distanceM } from './geo';
import type { Segment } from './types';

const MOST_SAMPLES = 120;

export interface ElevationSample {
  distanceM: number;
  altitudeM: number;
}

export interface ElevationProfile {
  samples: ElevationSample[];
  lengthM: number;
  lowestM: number;
  highestM: number;
}

/** Altitude against distance, averaged down to what a chart can show. Null without altitudes to draw. */
export function elevationProfile(segments: readonly Segment[]): ElevationProfile | null {
  const readings: ElevationSample[] = [];
  let [lengthM, lowestM, highestM] = [0, Infinity, -Infinity];
  for (const segment of segments) {
    segment.forEach((point, index) => {
      lengthM += distanceM(segment[Math.max(0, index - 1)] ?? point, point);
      const altitudeM = point[2];
      if (altitudeM === null) return;
      readings.push({ distanceM: lengthM, altitudeM });
      lowestM = Math.min(lowestM, altitudeM);
      highestM = Math.max(highestM, altitudeM);
    });
  }

  const samples: ElevationSample[] = [];
  let [stretchEndM, count] = [0, 0];
  for (const reading of readings) {
    const mean = samples[samples.length - 1];
    if (mean && reading.distanceM <= stretchEndM) {
      count += 1;
      mean.distanceM += (reading.distanceM - mean.distanceM) / count;
      mean.altitudeM += (reading.altitudeM - mean.altitudeM) / count;
    } else {
      samples.push(reading);
      [stretchEndM, count] = [reading.distanceM + lengthM / MOST_SAMPLES, 1];
    }
  }
  return samples.length < 2 ? null : { samples, lengthM, lowestM, highestM };
}
