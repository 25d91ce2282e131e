import { isFinalRefusal } from '../../api/apiError';
import type { Parts } from '../parts';
import { DAMAGED, parentOf } from '../queue/item';
import { fileAnswers, refusedWith, type Answer } from './verdicts';

/** Uploads or removes the oldest photo whose route or vehicle has synced. Returns whether there was one. */
export async function sendPhoto(parts: Parts): Promise<boolean> {
  const { queue, connection, photoFiles, inTurn } = parts;
  const item = [...queue.index.photos.values()].find((photo) => {
    const parentId = parentOf(photo);
    return parentId === undefined || !queue.index.isPending(parentId);
  });
  if (!item?.photoOf) return false;

  const key = item.entryId;
  const file = item.method === 'PUT' ? await photoFiles.uploadPart(key) : undefined;
  if (file === null) {
    await inTurn(() => queue.put(queue.get(item.id) === item ? [{ ...item, hold: DAMAGED }] : []));
    return true;
  }

  let answer: Answer = { item, status: 204, body: null };
  try {
    if (file) await connection.uploadPhoto(item.photoOf, key, file);
    else await connection.call('deletePhoto', { params: { id: key } });
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    answer = refusedWith(item, error);
  }
  await fileAnswers(parts, [answer]);
  return true;
}
