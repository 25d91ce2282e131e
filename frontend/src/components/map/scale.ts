import { KM_PER } from '@odomark/core';
import type { Format } from '../../format';

const FEET_PER_MILE = 5280;

interface RoundDistance {
  metres: number;
  /** Names this distance, or a multiple of it. */
  label(times?: number): string;
}

function roundDown(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

/** A metre or a foot. */
export function smallUnitM({ units }: Format): number {
  return units.distanceUnit === 'mi' ? (KM_PER.mi * 1000) / FEET_PER_MILE : 1;
}

/** The longest round distance, in the user's units, that is no longer than `mostM`. */
export function roundDistance(mostM: number, format: Format): RoundDistance {
  const largeUnitM = KM_PER[format.units.distanceUnit] * 1000;
  const isLarge = mostM >= largeUnitM;
  const unitM = isLarge ? largeUnitM : smallUnitM(format);
  const metres = roundDown(mostM / unitM) * unitM;
  return {
    metres,
    label: (times = 1) =>
      (isLarge ? format.distance(times * metres, 0) : format.elevation(times * metres)).text,
  };
}
