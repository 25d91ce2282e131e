import { parseISO } from 'date-fns/parseISO';
import { SaxesParser } from 'saxes';
import { Refusal, type ProblemCode } from '../messages';
import type { Fix } from '../track';

const SLICE_LENGTH = 64 * 1024;
const TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?(Z|[+-]\d\d(?::?\d\d)?)?$/;
const POINT_DEPTH = 4;

export interface GpxTrack {
  name: string | null;
  /** A list for each `trkseg`. A point with no readable time or place holds NaN there. */
  stretches: Fix[][];
}

export function badFile(problem: ProblemCode): Refusal {
  return new Refusal('invalid', { file: problem });
}

function toNumber(text = ''): number | null {
  const value = text.trim() === '' ? NaN : Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** GPX times are UTC, also where the file leaves out the Z. */
function toTime(text: string): number {
  const match = TIME.exec(text.trim().toUpperCase());
  return match ? parseISO(match[1] ? match[0] : `${match[0]}Z`).getTime() : NaN;
}

/** Gathers tracks from the parser's events. */
class Collector {
  readonly finished: GpxTrack[] = [];
  isGpx = false;
  private depth = 0;
  private text = '';
  private track: GpxTrack | null = null;
  private fix: Fix | null = null;

  open(name: string, attributes: Record<string, string>): void {
    this.depth += 1;
    this.text = '';
    if (this.depth === 1 && name !== 'gpx') throw badFile('gpxUnknown');
    this.isGpx = true;
    if (name === 'trk') this.track = { name: null, stretches: [] };
    else if (name === 'trkseg') this.track?.stretches.push([]);
    else if (name === 'trkpt') {
      const [lat, lon] = [toNumber(attributes.lat) ?? NaN, toNumber(attributes.lon) ?? NaN];
      this.fix = { lat, lon, alt: null, t: NaN, accuracyM: null, speedMps: null };
      this.track?.stretches.at(-1)?.push(this.fix);
    }
  }

  addText(text: string): void {
    this.text += text;
  }

  close(name: string): void {
    this.depth -= 1;
    if (name === 'trkpt') this.fix = null;
    else if (this.fix) this.readDetail(this.fix, name);
    else if (this.track && name === 'name' && this.depth === 2) this.track.name = this.text.trim() || null;
    else if (this.track && name === 'trk') {
      this.finished.push(this.track);
      this.track = null;
    }
  }

  private readDetail(fix: Fix, name: string): void {
    // Deeper elements are extensions, in units of their maker's choosing.
    if (this.depth !== POINT_DEPTH) return;
    if (name === 'ele') fix.alt = toNumber(this.text);
    else if (name === 'time') fix.t = toTime(this.text);
    else if (name === 'speed') {
      const speed = toNumber(this.text);
      fix.speedMps = speed !== null && speed >= 0 ? speed : null;
    }
  }
}

const localName = (name: string): string => name.slice(name.indexOf(':') + 1).toLowerCase();

/** Reads a slice at a time, and after each gives the share that is done and the tracks that ended in it. */
export function* parseGpx(file: string): Generator<{ done: number; tracks: GpxTrack[] }> {
  const text = file.trim();
  const collector = new Collector();
  const parser = new SaxesParser({ xmlns: false, position: false });
  parser.on('opentag', (tag) => collector.open(localName(tag.name), tag.attributes));
  parser.on('closetag', (tag) => collector.close(localName(tag.name)));
  parser.on('text', (content) => collector.addText(content));
  parser.on('cdata', (content) => collector.addText(content));
  parser.on('error', () => {
    throw badFile(collector.isGpx ? 'gpxDamaged' : 'gpxUnknown');
  });

  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    parser.write(text.slice(start, start + SLICE_LENGTH));
    yield { done: Math.min(1, (start + SLICE_LENGTH) / text.length), tracks: collector.finished.splice(0) };
  }
  parser.close();
}
