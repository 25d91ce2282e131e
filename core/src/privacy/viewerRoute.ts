import { HOUR_MS } from '../calendar';
import type { RouteFigures } from '../model';
import { encodeTrack, type CheckedTrack, type Segment } from '../track';
import { measureTrack, thumbnailLine } from '../track/figures';
import { cutZones } from './cut';
import type { Zone } from './zones';

export interface ViewerRoute extends RouteFigures {
  polyline: string;
}

/** All that a viewer learns of a wholly hidden route is the hour in which it began. */
function whollyHidden(track: readonly Segment[]): ViewerRoute {
  const hour = Math.floor((track[0]?.[0]?.[3] ?? 0) / HOUR_MS) * HOUR_MS;
  return { ...measureTrack([[[0, 0, null, hour]]]), thumbnail: '', polyline: '' };
}

/** A route as anyone but its owner gets it. Without protection there are no zones, and still no times. */
export function viewerRoute(track: CheckedTrack, zones: readonly Zone[]): ViewerRoute {
  const visible = cutZones(track, zones);
  if (visible.length === 0) return whollyHidden(track);
  return {
    ...measureTrack(visible),
    // Simplifying straightens bends, and a straightened bend may clip a zone.
    thumbnail: encodeTrack(cutZones(thumbnailLine(visible), zones)),
    polyline: encodeTrack(visible, { withTimes: false }),
  };
}
