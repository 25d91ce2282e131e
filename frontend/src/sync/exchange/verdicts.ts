import { isRecordKind, type ErrorBody, type WriteResult } from '@odomark/core';
import { isFinalStatus, type ApiError } from '../../api/apiError';
import type { Parts } from '../parts';
import { createdBy, parentOf, type Fields, type Hold, type QueueItem } from '../queue/item';

const CONFLICT: Hold = { cause: 'conflict', code: 'edit_lost' };

export interface Answer extends WriteResult {
  item: QueueItem;
}

export function refusedWith(item: QueueItem, { status, code, message, fields }: ApiError): Answer {
  return { item, status, body: { code, message, fields } };
}

/** Whether a refusal leaves things as the user wants them, so that there is nothing to tell. */
function isMoot({ view }: Parts, { item, status, body }: Answer): boolean {
  const { code } = body as ErrorBody;
  if (item.restores && code === 'deleted') return true;
  if (item.kind !== 'routes' && view.isDeletedHere(parentOf(item))) return true;
  if (item.method !== 'DELETE') return view.isDeletedHere(item.entryId);
  if (status !== 404) return false;
  // On someone else's vehicle, a record that is not found may still be there, out of reach.
  const ownerId = view.row('vehicles', parentOf(item) ?? '')?.ownerId;
  return code === 'deleted' || !isRecordKind(item.kind) || ownerId === view.state.profile.id;
}

/** The fields that another device's edit beat, less those that the user has since written again. */
function lostFieldsOf({ queue, view }: Parts, { item, body }: Answer): string[] {
  const lost = (body as { lostFields?: string[] } | null)?.lostFields ?? [];
  const matters = item.method === 'PATCH' && !item.restores && !view.isDeletedHere(item.entryId);
  if (lost.length === 0 || !matters) return [];
  const later = [...queue.index.writes.values()].filter(
    ({ entryId, sequence }) => entryId === item.entryId && sequence > item.sequence,
  );
  return lost.filter((name) => !later.some(({ body: fields }) => fields && name in fields));
}

function part(fields: Fields | null, keeps: (name: string) => boolean): Fields {
  return Object.fromEntries(Object.entries(fields ?? {}).filter(([name]) => keeps(name)));
}

/** Files each answered write as sent or as needing attention. */
export function fileAnswers(parts: Parts, answers: readonly Answer[]): Promise<void> {
  const { queue } = parts;
  return parts.inTurn(async () => {
    const sent: QueueItem[] = [];
    const changed: QueueItem[] = [];
    const neverCreated = new Set<string>();

    for (const answer of answers.filter(({ item }) => queue.get(item.id) === item)) {
      const { item } = answer;
      if (!isFinalStatus(answer.status)) {
        const lost = lostFieldsOf(parts, answer);
        if (lost.length === 0) sent.push(item);
        else {
          const beaten = part(item.body, (name) => lost.includes(name));
          changed.push({ ...item, id: `${item.id}-lost`, body: beaten, hold: CONFLICT });
          changed.push({ ...item, body: part(item.body, (name) => !(name in beaten)), sent: true });
        }
      } else if (neverCreated.has(item.entryId)) {
        // It stays as it is, and waits behind the creation that was refused.
      } else if (isMoot(parts, answer)) {
        sent.push(item);
      } else {
        const { code, message, fields: problems } = answer.body as ErrorBody;
        changed.push({
          ...item,
          hold: { cause: item.restores ? 'missing' : 'refused', code, message, problems },
        });
        for (const id of createdBy(item)) neverCreated.add(id);
      }
    }

    await queue.put(changed);
    await queue.markSent(sent);
  });
}
