import { Refusal, type RefusalCode } from '@odomark/core';
import { ApiError } from '../../api/apiError';
import type { Engine } from '../engine';
import { waitAtMost } from '../environment';
import type { Hold, QueueItem } from '../queue/item';

const ANSWER_WAIT_MS = 1000;

function errorOf({ code, message, problems }: Hold): Error {
  const refusal = new Refusal(code as RefusalCode);
  return message === undefined ? refusal : new ApiError(refusal.status, { code, message, fields: problems });
}

async function waitForAnswer({ env, queue, exchange }: Engine, item: QueueItem): Promise<void> {
  const synced = exchange.sync();
  if (!exchange.online) return;
  let stop = (): void => undefined;
  const answered = new Promise<void>((resolve) => {
    stop = queue.store.subscribe(() => !queue.index.isWaiting(item) && resolve());
  });
  const settled = item.kind === 'photos' ? answered : Promise.race([answered, synced]);
  await waitAtMost(env.time, ANSWER_WAIT_MS, settled);
  stop();
}

/**
 * Queues a write and, online, waits a moment so that a refusal can show on its form. The form then still
 * holds what was typed, so the write is taken back, unless it came out of Needs attention.
 */
export async function submit(
  engine: Engine,
  enqueue: () => Promise<QueueItem | undefined>,
  attentionId?: string,
): Promise<void> {
  const { queue, inTurn } = engine;
  const item = await inTurn(enqueue);
  if (!item) return;
  await waitForAnswer(engine, item);

  const held = queue.index.held.get(item.id);
  if (!held) return;
  if (item.id !== attentionId && held.dependants.length === 0) await inTurn(() => queue.remove([held.item]));
  throw errorOf(held.hold);
}
