import { Refusal } from '../messages';
import { LIMITS } from '../model';
import type { Fix, Point, Segment } from './types';

// Segments are joined by dots. A point is four whole numbers, each in base-64 digits of five bits
// and a "more follows" bit. Position and time are stored as the change in their step, which is near
// zero at a steady speed. No character needs escaping in JSON or in an address.
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const VALUES = Int8Array.from({ length: 128 }, (_, code) => DIGITS.indexOf(String.fromCharCode(code)));
const BASE = 32;
const LARGEST_PLACE = BASE ** 8;

const UNITS_PER_DEGREE = 1e5;
const UNITS_PER_METRE = 10;
const MS_PER_UNIT = 100;
const NO_ALTITUDE = 0;

const HIGHEST_ALTITUDE_M = 20_000;
const LATEST_TIME = Date.UTC(2999, 0);

const unsigned = (value: number): number => (value < 0 ? -2 * value - 1 : 2 * value);
const signed = (value: number): number => (value % 2 === 1 ? -(value + 1) / 2 : value / 2);
// Adding zero turns -0, which would not survive the codec, into 0.
const roundTo = (value: number, units: number): number => Math.round(value * units) / units + 0;

function isOnEarth(lat: number, lon: number, t: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && t >= 0 && t <= LATEST_TIME;
}

/** A fix as the codec would give it back, or null where it names no place or time. */
export function storablePoint({ lat, lon, alt, t }: Pick<Fix, 'lat' | 'lon' | 'alt' | 't'>): Point | null {
  if (!isOnEarth(lat, lon, t)) return null;
  return [
    roundTo(lat, UNITS_PER_DEGREE),
    roundTo(lon, UNITS_PER_DEGREE),
    alt !== null && Math.abs(alt) <= HIGHEST_ALTITUDE_M ? roundTo(alt, UNITS_PER_METRE) : null,
    Math.round(t / MS_PER_UNIT) * MS_PER_UNIT + 0,
  ];
}

/** Expects each value of a series to repeat the step before it. */
class Series {
  private last: number | null = null;
  private expected = 0;

  surprise(value: number): number {
    const surprise = value - this.expected;
    this.value(surprise);
    return surprise;
  }

  value(surprise: number): number {
    const value = this.expected + surprise;
    this.expected = 2 * value - (this.last ?? value);
    this.last = value;
    return value;
  }
}

function digits(whole: number): string {
  let text = '';
  let rest = whole;
  for (; rest >= BASE; rest = Math.floor(rest / BASE)) text += DIGITS[BASE + (rest % BASE)];
  return text + DIGITS[rest];
}

function encodeSegment(segment: Segment, withTimes: boolean): string {
  const [lats, lons, times] = [new Series(), new Series(), new Series()];
  let lastAltitude = 0;
  const encodePoint = ([lat, lon, alt, t]: Point): string => {
    const climb = alt === null ? 0 : Math.round(alt * UNITS_PER_METRE) - lastAltitude;
    lastAltitude += climb;
    return (
      digits(unsigned(lats.surprise(Math.round(lat * UNITS_PER_DEGREE)))) +
      digits(unsigned(lons.surprise(Math.round(lon * UNITS_PER_DEGREE)))) +
      digits(alt === null ? NO_ALTITUDE : unsigned(climb) + 1) +
      digits(unsigned(times.surprise(withTimes ? Math.round(t / MS_PER_UNIT) : 0)))
    );
  };
  return segment.map(encodePoint).join('');
}

export function encodeTrack(segments: readonly Segment[], { withTimes = true } = {}): string {
  return segments
    .filter((segment) => segment.length > 0)
    .map((segment) => encodeSegment(segment, withTimes))
    .join('.');
}

export function badTrack(): Refusal {
  return new Refusal('invalid', { polyline: 'badTrack' });
}

function decodeSegment(text: string, room: number): Point[] {
  let index = 0;
  const next = (): number => {
    let whole = 0;
    for (let place = 1; place <= LARGEST_PLACE; place *= BASE) {
      const digit = VALUES[text.charCodeAt(index++)] ?? -1;
      if (digit < 0) break;
      if (digit < BASE) return whole + digit * place;
      whole += (digit - BASE) * place;
    }
    throw badTrack();
  };

  const [lats, lons, times] = [new Series(), new Series(), new Series()];
  const points: Point[] = [];
  let altitude = 0;
  let lastTime = 0;
  do {
    if (points.length === room) throw new Refusal('invalid', { polyline: 'trackTooLong' });
    const lat = lats.value(signed(next())) / UNITS_PER_DEGREE;
    const lon = lons.value(signed(next())) / UNITS_PER_DEGREE;
    const climb = next();
    const t = times.value(signed(next())) * MS_PER_UNIT;
    if (climb !== NO_ALTITUDE) altitude += signed(climb - 1);
    const alt = altitude / UNITS_PER_METRE;
    if (!isOnEarth(lat, lon, t) || t < lastTime || Math.abs(alt) > HIGHEST_ALTITUDE_M) throw badTrack();
    lastTime = t;
    points.push([lat, lon, climb === NO_ALTITUDE ? null : alt, t]);
  } while (index < text.length);
  return points;
}

export function decodeTrack(text: string): Segment[] {
  if (text === '') return [];
  let room: number = LIMITS.trackPoints;
  return text.split('.', room + 1).map((part) => {
    const segment = decodeSegment(part, room);
    room -= segment.length;
    return segment;
  });
}
