import type { Environment } from './environment';
import type { Queue } from './queue/queue';
import type { Clock } from './session/clock';
import type { Connection } from './session/connection';
import type { AccountStorage } from './storage/accountStorage';
import type { Cache } from './storage/cache';
import type { PhotoFiles } from './storage/photoFiles';
import type { View } from './view/view';

/** What one signed-in account is made of on this phone. */
export interface Parts {
  env: Environment;
  clock: Clock;
  connection: Connection;
  storage: AccountStorage;
  cache: Cache;
  queue: Queue;
  view: View;
  photoFiles: PhotoFiles;
  /** Every change to storage runs in here, one at a time and never after sign-out. Never wait in it for the network. */
  inTurn<Result>(change: () => Promise<Result>): Promise<Result>;
}
