import type { Point, Segment } from '../track';
import { xmlText } from './xmlText';

function pointElement([lat, lon, alt, t]: Point): string {
  const elevation = alt === null ? '' : `<ele>${alt.toFixed(1)}</ele>`;
  const time = `<time>${new Date(t).toISOString()}</time>`;
  return `      <trkpt lat="${lat.toFixed(5)}" lon="${lon.toFixed(5)}">${elevation}${time}</trkpt>`;
}

/** GPX 1.1, with a `trkseg` for each stretch between pauses. */
export function writeGpx(title: string, segments: readonly Segment[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Odomark" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${xmlText(title)}</name>`,
    ...segments.map((segment) => `    <trkseg>\n${segment.map(pointElement).join('\n')}\n    </trkseg>`),
    '  </trk>',
    '</gpx>\n',
  ].join('\n');
}
