import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../storage';

// Writing is not atomic, and neither is a move onto an existing file, which deletes that file first.
// So content goes to a draft, is renamed once it is whole, and only then replaces the old file.
const DRAFT = 'draft';
const WHOLE = '.whole';

/** The named file, after finishing any replacement that is under way or that a kill cut short. */
function settled(name: string): File {
  const file = new File(Paths.document, name);
  const replacement = new File(Paths.document, name + WHOLE);
  if (replacement.exists) replacement.moveSync(file, { overwrite: true });
  return file;
}

async function put(name: string, fill: (draft: File) => void): Promise<void> {
  const draft = new File(Paths.document, DRAFT);
  const replacement = new File(Paths.document, name + WHOLE);
  fill(draft);
  replacement.parentDirectory.create({ intermediates: true, idempotent: true });
  draft.moveSync(replacement, { overwrite: true });
  settled(name);
}

async function uriOf(name: string): Promise<string | null> {
  const file = settled(name);
  return file.exists ? file.uri : null;
}

export const expoFiles: FileStore = {
  async readText(name) {
    const file = settled(name);
    return file.exists ? file.text() : null;
  },

  writeText: (name, text) => put(name, (draft) => draft.write(text)),

  // A copy, so that a form whose save fails can still show the picture and try again.
  adopt: (uri, name) => put(name, (draft) => new File(uri).copySync(draft, { overwrite: true })),

  uriOf,

  async uploadPart(name) {
    const uri = await uriOf(name);
    // React Native's FormData takes this in place of a Blob, and streams the file from disk.
    return uri === null ? null : ({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
    return [
      ...new Set(files.map(({ name }) => (name.endsWith(WHOLE) ? name.slice(0, -WHOLE.length) : name))),
    ];
  },

  async remove(name) {
    const directory = new Directory(Paths.document, name);
    const target = directory.exists ? directory : settled(name);
    if (target.exists) target.delete();
  },
};
