import {
  changedFields,
  parseInput,
  profileFieldsSchema,
  type EndpointInput,
  type ProfileFields,
} from '@odomark/core';
import type { Engine } from '../engine';
import type { Draft, QueueItem } from '../queue/item';
import { queueInPlaceOf } from './attention';
import { submit } from './submit';

const editsSchema = profileFieldsSchema.partial();

export function editProfile(
  engine: Engine,
  fields: Partial<ProfileFields>,
  attentionId?: string,
): Promise<void> {
  const { view, queue, clock } = engine;

  async function enqueue(): Promise<QueueItem | undefined> {
    const { profile } = view.state;
    const body = changedFields(profile, parseInput(editsSchema, fields));
    const draft: Draft = {
      method: 'PATCH',
      kind: 'profile',
      entryId: '',
      body,
      updatedAt: clock.stampAfter(profile),
    };
    const held = queue.index.held.get(attentionId ?? '');
    return queueInPlaceOf(engine, held, Object.keys(body).length > 0 ? draft : undefined);
  }

  return submit(engine, enqueue, attentionId);
}

/** The plan shows at once, even should the connection drop before the pull that stores it. */
export async function reportPurchase(
  engine: Engine,
  body: EndpointInput<'reportPurchase'>['body'],
): Promise<void> {
  const { connection, cache, view, exchange, inTurn } = engine;
  const { plan, planExpiresAt } = await connection.call('reportPurchase', { body });
  await inTurn(async () => {
    cache.setAccount({ ...cache.account, profile: { ...cache.account.profile, plan, planExpiresAt } });
    view.rebuild();
  });
  void exchange.sync();
}
