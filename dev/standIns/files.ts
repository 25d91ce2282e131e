import type { FileStore } from '@odomark/frontend/src/device/storage';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

const files = createStore('odomark-files', 'files');

/** One address a file, so that an image view does not load it anew each time that it asks. */
const addresses = new Map<string, string>();

function forgetAddress(name: string): void {
  const address = addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}

async function write(name: string, content: string | Blob): Promise<void> {
  await set(name, content, files);
  forgetAddress(name);
}

async function namesUnder(folder: string): Promise<string[]> {
  return (await keys<string>(files)).filter((name) => name.startsWith(`${folder}/`));
}

export const browserFiles: FileStore = {
  readText: async (name) => (await get<string>(name, files)) ?? null,
  writeText: write,
  async adopt(uri, name) {
    await write(name, await (await fetch(uri)).blob());
  },
  async uriOf(name) {
    const content = await get<string | Blob>(name, files);
    if (content === undefined) return null;
    const address = addresses.get(name) ?? URL.createObjectURL(new Blob([content]));
    addresses.set(name, address);
    return address;
  },
  uploadPart: async (name) => (await get<Blob>(name, files)) ?? null,
  async list(folder) {
    const inside = (await namesUnder(folder)).map((name) => name.slice(folder.length + 1));
    return inside.filter((name) => !name.includes('/'));
  },
  async remove(name) {
    const names = [name, ...(await namesUnder(name))];
    await delMany(names, files);
    names.forEach(forgetAddress);
  },
};
