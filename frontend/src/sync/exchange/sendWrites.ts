import { LIMITS, Refusal, type ErrorBody, type Write } from '@odomark/core';
import { ApiError, isFinalRefusal, isFinalStatus } from '../../api/apiError';
import type { Parts } from '../parts';
import { DAMAGED, inSendingOrder, toStored, type QueueItem } from '../queue/item';
import type { Tracks } from './tracks';
import { fileAnswers, refusedWith, type Answer } from './verdicts';

// Well under the server's limit on a body, and small enough to get through on a poor signal.
const BATCH_CHARACTERS = 256_000;

const SHARING = ['visibility', 'protectionOn', 'protectionRadiusM'];

interface Outgoing {
  item: QueueItem;
  write: Write;
}

/** A route's write takes on the sharing chosen after it, in case the signal drops before those writes follow. */
function withLaterSharing(item: QueueItem, routeEdits: readonly QueueItem[]): QueueItem {
  const later = routeEdits
    .filter((edit) => edit.entryId === item.entryId && inSendingOrder(item, edit) < 0)
    .flatMap(({ body }) => Object.entries(body ?? { visibility: 'private' }))
    .filter(([name]) => SHARING.includes(name));
  return { ...item, body: item.body && { ...item.body, ...Object.fromEntries(later) } };
}

/** Null when a route's track has gone from the disk. */
async function writeOf(item: QueueItem, tracks: Tracks): Promise<Write | null> {
  const { method, path, body, updatedAt, sequence } = toStored(item);
  // What is given back is judged by its own time: with a number, it would beat this phone's later edits.
  const write = { method, path, body, updatedAt, sequence: item.restores ? undefined : sequence };
  if (!item.figures) return write;
  const polyline = await tracks.read(item.entryId);
  return polyline === null ? null : { ...write, body: { ...body, polyline } };
}

async function nextBatch({ queue, inTurn }: Parts, tracks: Tracks): Promise<Outgoing[]> {
  return inTurn(async () => {
    const batch: Outgoing[] = [];
    let characters = 0;
    const routeEdits = [...queue.index.writes.values()].filter(
      ({ kind, method }) => kind === 'routes' && method !== 'PUT',
    );
    for (const item of queue.index.writes.values()) {
      const write = await writeOf(withLaterSharing(item, routeEdits), tracks);
      if (!write) {
        await queue.put([{ ...item, hold: DAMAGED }]);
        break;
      }
      characters += JSON.stringify(write).length;
      if (batch.length > 0 && characters > BATCH_CHARACTERS) break;
      batch.push({ item, write });
      // Were a new vehicle refused, the routes sent along with it would be saved with no vehicle.
      if (batch.length === LIMITS.batchItems || (item.kind === 'vehicles' && item.method === 'PUT')) break;
    }
    return batch;
  });
}

async function send(parts: Parts, batch: readonly Outgoing[]): Promise<void> {
  const [first] = batch;
  if (!first) return;
  const body = { items: batch.map(({ write }) => write) };
  let results;
  try {
    results = (await parts.connection.call('sendBatch', { body }, parts.queue.deviceId)).items;
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    // The request was refused as a whole. Halving it finds the write that is to blame, if one is.
    if (batch.length > 1) return send(parts, batch.slice(0, Math.ceil(batch.length / 2)));
    return fileAnswers(parts, [refusedWith(first.item, error)]);
  }

  const answers: Answer[] = [];
  for (const [index, { item }] of batch.entries()) {
    const result = results[index];
    if (!result || (result.status >= 300 && !isFinalStatus(result.status))) {
      // The answers after it may only follow from its failure, so those writes go again too.
      await fileAnswers(parts, answers);
      throw result ? new ApiError(result.status, result.body as ErrorBody) : new Refusal('server_error');
    }
    answers.push({ ...result, item });
  }
  await fileAnswers(parts, answers);
}

/** Sends the oldest waiting writes in one request. */
export async function sendWrites(parts: Parts, tracks: Tracks): Promise<void> {
  await send(parts, await nextBatch(parts, tracks));
}
