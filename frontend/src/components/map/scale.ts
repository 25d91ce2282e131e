import { KM_PER } from '@odomark/core';
import type { Format } from '../../format';

const FEET_PER_MILE = 5280;

function roundDown(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

/** The longest round distance, in the user's units, that is no longer than `mostM`. */
export function roundDistance(mostM: number, format: Format): { metres: number; label: string } {
  const { distanceUnit } = format.units;
  const largeUnitM = KM_PER[distanceUnit] * 1000;
  const smallUnitM = distanceUnit === 'mi' ? largeUnitM / FEET_PER_MILE : 1;
  const unitM = mostM >= largeUnitM ? largeUnitM : smallUnitM;
  const metres = roundDown(mostM / unitM) * unitM;
  return {
    metres,
    label: (unitM === largeUnitM ? format.distance(metres, 0) : format.elevation(metres)).text,
  };
}
