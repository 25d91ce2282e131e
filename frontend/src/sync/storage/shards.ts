import { dequal } from 'dequal';
import { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import { parseStored } from './values';

// The longest row that the schemas allow is about 26 KB of JSON, so a shard stays near half a megabyte at worst.
const ROWS_PER_SHARD = 20;

interface StoredRow {
  id: string;
  updatedAt: string;
}

// The server checked these rows. Checking each field again would make launch slower with every year of records.
const shardSchema = z.custom<StoredRow[]>(
  (rows) => Array.isArray(rows) && rows.every((row) => row?.id && row.updatedAt),
);

/** The server's rows of one kind. A row stays in the shard that it first joined, so an edit rewrites one value. */
export class Shards<Row extends StoredRow> {
  readonly rows = new Map<string, Row>();
  private readonly members = new Map<string, string[]>();
  private readonly homes = new Map<string, string>();
  private readonly withRoom = new Set<string>();
  private readonly unsaved = new Set<string>();
  private changed: string[] = [];

  constructor(
    private readonly storage: AccountStorage,
    private readonly prefix: string,
  ) {}

  /** Returns whether every shard was whole. One that is damaged or cannot be read counts as empty. */
  async load(storedKeys: readonly string[]): Promise<boolean> {
    const keys = storedKeys.filter((key) => key.startsWith(this.prefix));
    const texts = await this.storage.read(keys).catch(() => []);
    keys.forEach((key, index) => {
      const stored = parseStored(shardSchema, texts[index]) as Row[] | undefined;
      const rows = stored?.filter(({ id }) => !this.rows.has(id)) ?? [];
      if (rows.length !== stored?.length) this.unsaved.add(key);
      for (const row of rows) this.place(row, key);
      this.setMembers(
        key,
        rows.map(({ id }) => id),
      );
    });
    return this.unsaved.size === 0;
  }

  set(row: Row): void {
    if (dequal(this.rows.get(row.id), row)) return;
    const key = this.homes.get(row.id) ?? this.joinShard(row.id);
    this.place(row, key);
    this.unsaved.add(key);
  }

  delete(id: string): void {
    const key = this.homes.get(id);
    if (key === undefined) return;
    this.rows.delete(id);
    this.homes.delete(id);
    this.setMembers(
      key,
      this.membersOf(key).filter((member) => member !== id),
    );
    this.unsaved.add(key);
    this.changed.push(id);
  }

  keepOnly(keeps: (row: Row) => boolean): void {
    for (const row of this.rows.values()) if (!keeps(row)) this.delete(row.id);
  }

  /** The ids loaded, set or deleted since this was last asked. */
  takeChanged(): string[] {
    const { changed } = this;
    this.changed = [];
    return changed;
  }

  async save(): Promise<void> {
    await this.storage.write(
      [...this.unsaved].map((key) => [key, this.membersOf(key).map((id) => this.rows.get(id))]),
    );
    this.unsaved.clear();
  }

  private place(row: Row, key: string): void {
    this.rows.set(row.id, row);
    this.homes.set(row.id, key);
    this.changed.push(row.id);
  }

  private joinShard(id: string): string {
    const key = this.withRoom.values().next().value ?? this.unusedKey();
    this.setMembers(key, [...this.membersOf(key), id]);
    return key;
  }

  private unusedKey(): string {
    let number = this.members.size;
    while (this.members.has(this.prefix + number)) number += 1;
    return this.prefix + number;
  }

  private membersOf(key: string): string[] {
    return this.members.get(key) ?? [];
  }

  private setMembers(key: string, ids: string[]): void {
    this.members.set(key, ids);
    if (ids.length < ROWS_PER_SHARD) this.withRoom.add(key);
    else this.withRoom.delete(key);
  }
}
