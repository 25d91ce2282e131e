import type { Environment } from '../environment';
import { Queue } from '../queue/queue';
import { AccountStorage } from '../storage/accountStorage';
import { Cache } from '../storage/cache';
import { migrate } from '../storage/format';

/** Keys go last: while any is left, the next launch knows that there is more to remove. */
export async function eraseAccount(storage: AccountStorage): Promise<void> {
  const keys = await storage.keys();
  await Cache.erase(storage, keys);
  await storage.tracks.keepOnly(new Set());
  await storage.photos.keepOnly(new Set());
  await storage.remove(keys);
}

async function keepOnlyUnsent(storage: AccountStorage, env: Environment): Promise<void> {
  await migrate(storage);
  const keys = await storage.keys();
  const queue = await Queue.open(storage, keys, env.newId);
  if (queue.unsent === 0) return eraseAccount(storage);

  await Cache.erase(storage, keys);
  await queue.remove([...queue.index.sent.values()]);
  await storage.tracks.keepOnly(queue.createdIds('routes'));
  await storage.photos.keepOnly(queue.createdIds('photos'));
}

/** Removes all that the server also has, of every account but one. Unsent work waits for its account's return. */
export async function forgetAccounts(env: Environment, exceptUserId?: string): Promise<void> {
  for (const userId of await AccountStorage.userIds(env.keyValue)) {
    if (userId !== exceptUserId) await keepOnlyUnsent(new AccountStorage(env, userId), env);
  }
}
