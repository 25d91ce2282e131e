import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { photoFileName, type PhotoStore } from './photoStore';

const FOLDER = { recursive: true, mode: 0o750 };

/** Fails now, and not at the first upload, if the folder cannot be written to. */
export async function folderStore(root: string): Promise<PhotoStore> {
  await mkdir(root, FOLDER);
  await access(root, constants.W_OK);
  return {
    async write(key, size, bytes) {
      const path = join(root, photoFileName(key, size));
      const partial = `${path}.${randomUUID()}`;
      await mkdir(dirname(path), FOLDER);
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, path);
    },

    async read(key, size) {
      try {
        return (await open(join(root, photoFileName(key, size)))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    remove: (key) => rm(dirname(join(root, photoFileName(key, 'full'))), { recursive: true, force: true }),
  };
}
