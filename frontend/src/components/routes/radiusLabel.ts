import type { Format } from '../../format';
import { smallUnitM } from '../map/scale';

const ROUNDED_TO = 50;

/** Rounded down, so that a radius in feet promises no more than it hides. */
export function radiusLabel(radiusM: number, format: Format): string {
  const stepM = ROUNDED_TO * smallUnitM(format);
  return format.elevation(Math.floor(radiusM / stepM) * stepM).text;
}
