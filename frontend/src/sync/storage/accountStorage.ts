import type { FileStore, KeyValueStore } from '../../device/storage';
import { onDisk } from './values';

const ACCOUNT_KEY = /^account\/([^/]+)\//;

/** One kind of an account's files, each named after its id. */
export class Folder {
  constructor(
    private readonly files: FileStore,
    private readonly path: string,
    private readonly extension: string,
  ) {}

  nameOf(id: string): string {
    return `${this.path}/${id}${this.extension}`;
  }

  async ids(): Promise<string[]> {
    return (await onDisk(this.files.list(this.path))).map((name) => name.replace(this.extension, ''));
  }

  async remove(ids: readonly string[]): Promise<void> {
    for (const id of ids) await onDisk(this.files.remove(this.nameOf(id)));
  }

  async keepOnly(kept: ReadonlySet<string>): Promise<void> {
    if (kept.size === 0) await onDisk(this.files.remove(this.path));
    else await this.remove((await this.ids()).filter((id) => !kept.has(id)));
  }
}

/** One account's part of the phone's storage. Nothing that holds this can reach another account's. */
export class AccountStorage {
  readonly tracks: Folder;
  readonly photos: Folder;
  private readonly keyValue: KeyValueStore;
  private readonly prefix: string;

  constructor({ keyValue, files }: { keyValue: KeyValueStore; files: FileStore }, userId: string) {
    this.keyValue = keyValue;
    this.prefix = `account/${userId}/`;
    this.tracks = new Folder(files, `tracks-${userId}`, '.txt');
    this.photos = new Folder(files, `photos-${userId}`, '.jpg');
  }

  static async userIds(keyValue: KeyValueStore): Promise<Set<string>> {
    const keys = await onDisk(keyValue.keys());
    return new Set(keys.flatMap((key) => ACCOUNT_KEY.exec(key)?.[1] ?? []));
  }

  async keys(): Promise<string[]> {
    const keys = await onDisk(this.keyValue.keys());
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  async read(keys: readonly string[]): Promise<(string | null)[]> {
    return keys.length === 0 ? [] : onDisk(this.keyValue.getMany(keys.map((key) => this.prefix + key)));
  }

  async write(entries: readonly (readonly [key: string, value: unknown])[]): Promise<void> {
    if (entries.length === 0) return;
    await onDisk(
      this.keyValue.setMany(entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)])),
    );
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await onDisk(this.keyValue.removeMany(keys.map((key) => this.prefix + key)));
  }
}
