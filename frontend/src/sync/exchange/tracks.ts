import { decodeTrack, type Segment } from '@odomark/core';
import { isFinalRefusal } from '../../api/apiError';
import { pause } from '../environment';
import type { Parts } from '../parts';
import { onDisk } from '../storage/values';

// Fetching years of tracks must leave most of the server's request limit to the user.
const FETCH_GAP_MS = 500;

function decodeIfWhole(polyline: string | null): Segment[] | undefined {
  try {
    return polyline ? decodeTrack(polyline) : undefined;
  } catch {
    return undefined;
  }
}

/** The full tracks of the user's own routes, a file each. */
export class Tracks {
  private stored: Set<string> | undefined;

  constructor(private readonly parts: Parts) {}

  read(routeId: string): Promise<string | null> {
    const { env, storage } = this.parts;
    return onDisk(env.files.readText(storage.tracks.nameOf(routeId)));
  }

  /** Call in turn. */
  async write(routeId: string, polyline: string): Promise<void> {
    const { env, storage } = this.parts;
    await onDisk(env.files.writeText(storage.tracks.nameOf(routeId), polyline));
    this.stored?.add(routeId);
  }

  /** From its file or, where that is missing or damaged, from the server. */
  async load(routeId: string): Promise<Segment[]> {
    const segments = decodeIfWhole(await this.read(routeId));
    if (segments) return segments;
    const polyline = await this.fetch(routeId);
    // A full disk is no reason not to show it.
    await this.keep(routeId, polyline).catch(() => undefined);
    return decodeTrack(polyline);
  }

  /** Removes the files of routes that have gone, then fetches the missing ones, newest first. */
  async catchUp(mayGoOn: () => boolean): Promise<void> {
    const { env, view, inTurn } = this.parts;
    const stored = await inTurn(() => this.sweep());
    for (const { id } of view.list('routes')) {
      if (stored.has(id)) continue;
      if (!mayGoOn()) return;
      try {
        await this.keep(id, await this.fetch(id));
      } catch (error) {
        if (!isFinalRefusal(error)) throw error;
      }
      await pause(env.time, FETCH_GAP_MS);
    }
  }

  private async sweep(): Promise<Set<string>> {
    const { cache, queue, storage } = this.parts;
    const stored = (this.stored ??= new Set(await storage.tracks.ids()));
    if (!cache.complete) return stored;
    const queued = queue.createdIds('routes');
    const spare = [...stored].filter((id) => !cache.shards.routes.rows.has(id) && !queued.has(id));
    await storage.tracks.remove(spare);
    for (const id of spare) stored.delete(id);
    return stored;
  }

  private async fetch(id: string): Promise<string> {
    return (await this.parts.connection.call('getRoute', { params: { id } })).polyline;
  }

  private keep(routeId: string, polyline: string): Promise<void> {
    const { view, inTurn } = this.parts;
    return inTurn(async () => {
      await view.load(['routes']);
      // Other people's routes are never stored.
      if (view.row('routes', routeId)) await this.write(routeId, polyline);
    });
  }
}
