import type { Environment } from '../../../frontend/src/sync/environment';

/** One run of the app. Once it is killed, nothing that it waits for ever comes. */
export class Life {
  killed = false;

  async breathe() {
    if (this.killed) await new Promise(() => {});
  }
}

/** A phone's storage. It outlives the app, and even a write of many keys can be cut short between any two. */
export class Disk {
  readonly values = new Map<string, string>();
  readonly files = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  full = false;
  writesUntilKill = Infinity;
  /** The keys and files read and written, for the tests that count work. */
  reads: string[] = [];
  writes: string[] = [];

  keysLike(pattern: RegExp) {
    return [...this.values.keys()].filter((key) => pattern.test(key));
  }

  everything() {
    return JSON.stringify([...this.values, ...this.files, ...this.secrets]);
  }

  servicesFor(life: Life): Pick<Environment, 'keyValue' | 'files' | 'secret'> {
    const read = async (place: Map<string, string>, name: string) => {
      await life.breathe();
      this.reads.push(name);
      return place.get(name) ?? null;
    };
    const write = async (place: Map<string, string>, name: string, value?: string) => {
      if (!life.killed && this.writesUntilKill-- <= 0) [life.killed, this.writesUntilKill] = [true, Infinity];
      await life.breathe();
      if (this.full && value !== undefined) throw new Error('No space left on device');
      this.writes.push(name);
      if (value === undefined) place.delete(name);
      else place.set(name, value);
    };
    const inFolder = (folder: string) =>
      [...this.files.keys()].filter((name) => name.startsWith(`${folder}/`));

    return {
      keyValue: {
        keys: async () => [...this.values.keys()].sort(),
        getMany: (keys) => Promise.all(keys.map((key) => read(this.values, key))),
        setMany: async (entries) => {
          for (const [key, value] of entries) await write(this.values, key, value);
        },
        removeMany: async (keys) => {
          for (const key of keys) await write(this.values, key);
        },
      },
      // A picked photo's address is a data URL, and stands for its content.
      files: {
        readText: (name) => read(this.files, name),
        writeText: (name, text) => write(this.files, name, text),
        adopt: (uri, name) => write(this.files, name, uri),
        uriOf: (name) => read(this.files, name),
        uploadPart: async (name) => {
          const uri = await read(this.files, name);
          return uri === null
            ? null
            : new Blob([new Uint8Array(Buffer.from(uri.replace(/^.*,/, ''), 'base64'))], {
                type: 'image/jpeg',
              });
        },
        list: async (folder) => inFolder(folder).map((name) => name.slice(folder.length + 1)),
        remove: async (name) => {
          for (const each of [name, ...inFolder(name)]) await write(this.files, each);
        },
      },
      secret: {
        read: () => read(this.secrets, 'secret'),
        write: (secret) => write(this.secrets, 'secret', secret),
        clear: () => write(this.secrets, 'secret'),
      },
    };
  }
}
