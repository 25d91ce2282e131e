import { decideWrite, routeEnds, trackFigures, type EntryWrite, type Route } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { lockCounters } from '../changes/counters';
import type { SentWrite, Written } from '../entries/sentWrite';
import { deleteRows, storeRows } from '../entries/storeRows';
import { loadWorkingSet } from '../entries/workingSet';
import { discardPhotosOf } from '../photos/discard';
import { boxesAlong } from './boxes';
import { isSharedAlike, shareRoute } from './protection';
import { readTrack, storeTrack, type NewTrack } from './tracks';
import { withTrack } from './withTrack';

/** Parts a PUT from its track, and gives it the figures that the track yields. */
async function measured(
  sent: EntryWrite<'routes'>,
): Promise<{ write: EntryWrite<'routes'>; track?: NewTrack }> {
  if (sent.method !== 'PUT') return { write: sent };
  const { polyline, ...fields } = sent.fields as typeof sent.fields & { polyline: string };
  return withTrack(polyline, (points) => ({
    write: { ...sent, fields: { ...fields, ...trackFigures(points) } },
    track: { polyline, ends: routeEnds(points), boxes: boxesAlong(points) },
  }));
}

/** Gives null for a deletion. A track is written once: a PUT to an existing route changes only its fields. */
export async function writeRoute(
  manager: EntityManager,
  { userId, stamp, write: sent }: SentWrite<'routes'>,
): Promise<Written<'routes'> | null> {
  const { write, track } = await measured(sent);
  const routeId = write.id;
  const vehicleIds = write.fields?.vehicleId ? [write.fields.vehicleId] : [];
  const holder = { id: userId, revised: false };

  return manager.transaction(async (db) => {
    await lockCounters(db, 'user', [userId]);
    await lockCounters(db, 'vehicle', vehicleIds);
    const held = await loadWorkingSet(db, userId, ['routes'], [routeId, ...vehicleIds]);
    const before = held.rowOf('routes', routeId);
    const { changes, lostFields } = decideWrite(write, stamp, held, Date.now());
    const [change] = changes;
    if (!change) return before ? { ...before, lostFields } : null;
    if (!change.row) {
      await deleteRows(db, 'routes', holder, [routeId]);
      await discardPhotosOf(db, 'routes', [routeId]);
      return null;
    }

    const route = change.row as Route;
    await storeRows(db, 'routes', holder, [{ ...route, stamps: change.stamps }]);
    if (!before && track) {
      await storeTrack(db, route, track);
      await shareRoute(db, route, track);
    } else if (before && !isSharedAlike(before, route)) {
      await shareRoute(db, route, await readTrack(db, routeId));
    }
    return { ...route, lostFields };
  });
}
