import {
  RECORD_KINDS,
  accountSchema,
  may,
  servedStanding,
  type Account,
  type Change,
  type EntryRows,
  type Profile,
} from '@odomark/core';
import { dequal } from 'dequal';
import { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import { Shards } from './shards';
import { parseStored } from './values';

/** The kinds that grow with the years. Vehicles are few, and travel inside the account. */
export const LISTED_KINDS = ['routes', ...RECORD_KINDS] as const;
export type ListedKind = (typeof LISTED_KINDS)[number];

const PREFIX = 'cache/';
const HEAD_KEY = `${PREFIX}head`;

const headSchema = z.object({ account: accountSchema, cursor: z.string().nullable(), pulled: z.boolean() });
type Head = z.infer<typeof headSchema>;

export function readableVehicleIds({ vehicles, profile }: Account): Set<string> {
  const readable = vehicles.filter((vehicle) => may('readRecords', servedStanding(vehicle, profile.id)));
  return new Set(readable.map(({ id }) => id));
}

/** What the server last said. Only a pull changes it. Each kind is read from disk when it is first needed. */
export class Cache {
  readonly shards: { [Kind in ListedKind]: Shards<EntryRows[Kind]> };
  /** Some stored rows could not be read, so the next pull starts over. */
  damaged: boolean;
  private head: Head;
  private savedHead: Head;
  /** The rows in memory follow from the cursor on disk, so a kill while saving them only repeats a pull. */
  private continuous = true;

  private constructor(
    private readonly storage: AccountStorage,
    private readonly storedKeys: readonly string[],
    head: Head,
    damaged: boolean,
  ) {
    this.head = this.savedHead = head;
    this.damaged = damaged;
    this.shards = {
      routes: new Shards(storage, `${PREFIX}routes/`),
      expenses: new Shards(storage, `${PREFIX}expenses/`),
      maintenance: new Shards(storage, `${PREFIX}maintenance/`),
      documents: new Shards(storage, `${PREFIX}documents/`),
    };
  }

  static async open(
    storage: AccountStorage,
    storedKeys: readonly string[],
    profile: Profile,
  ): Promise<Cache> {
    const [text] = await storage.read([HEAD_KEY]).catch(() => []);
    const head = parseStored(headSchema, text);
    const account = { profile, vehicles: [], members: [], friendships: [], blocked: [] };
    const damaged = !head && text !== null;
    return new Cache(storage, storedKeys, head ?? { account, cursor: null, pulled: false }, damaged);
  }

  static async erase(storage: AccountStorage, storedKeys: readonly string[]): Promise<void> {
    await storage.remove([HEAD_KEY]);
    await storage.remove(storedKeys.filter((key) => key.startsWith(PREFIX)));
  }

  get account(): Account {
    return this.head.account;
  }

  get cursor(): string | null {
    return this.damaged ? null : this.head.cursor;
  }

  /** Whether a pull has ever finished for this account on this phone. */
  get pulled(): boolean {
    return this.head.pulled;
  }

  /** Whether it holds all that the server had at the last pull. */
  get complete(): boolean {
    return this.cursor !== null;
  }

  async load(kind: ListedKind): Promise<void> {
    if (!(await this.shards[kind].load(this.storedKeys))) this.damaged = true;
  }

  /** Takes in a finished pull. With `whole`, it lists all that there is. Unless it is empty, load every kind first. */
  apply(changes: readonly Change[], cursor: string, whole: boolean): void {
    if (whole) {
      const served = new Set(changes.map(({ kind, id }) => kind + id));
      for (const kind of LISTED_KINDS) this.shards[kind].keepOnly(({ id }) => served.has(kind + id));
      this.continuous = this.damaged = false;
    }
    for (const change of changes) {
      if (change.kind === 'account') this.setAccount(change.row);
      else this.setRow(change.kind, change.id, change.row);
    }
    if (whole || cursor !== this.head.cursor) this.head = { ...this.head, cursor, pulled: true };
  }

  setAccount(account: Account): void {
    const readable = readableVehicleIds(account);
    if (!dequal(readable, readableVehicleIds(this.account))) {
      for (const kind of RECORD_KINDS) this.shards[kind].keepOnly(({ vehicleId }) => readable.has(vehicleId));
      this.continuous = false;
    }
    this.head = { ...this.head, account };
  }

  /** The cursor goes last, so that it is never ahead of the rows on disk. What fails is saved by the next call. */
  async save(): Promise<void> {
    if (!this.continuous) await this.saveHead({ ...this.savedHead, cursor: null });
    // A damaged shard stays as it is until its rows are back, so that the next launch finds it too.
    for (const kind of LISTED_KINDS) if (!this.damaged) await this.shards[kind].save();
    if (this.head !== this.savedHead) await this.saveHead(this.head);
    this.continuous = true;
  }

  private setRow<Kind extends ListedKind>(kind: Kind, id: string, row: EntryRows[Kind] | null): void {
    if (row) this.shards[kind].set(row);
    else this.shards[kind].delete(id);
  }

  private async saveHead(head: Head): Promise<void> {
    await this.storage.write([[HEAD_KEY, head]]);
    this.savedHead = head;
  }
}
