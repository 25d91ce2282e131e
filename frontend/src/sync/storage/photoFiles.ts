import { createStore } from 'zustand/vanilla';
import type { FileStore } from '../../device/storage';
import type { Queue } from '../queue/queue';
import type { Folder } from './accountStorage';
import { onDisk } from './values';

/** The photos that are still in the queue. The store gives, by key, where an image view finds each. */
export class PhotoFiles {
  readonly store = createStore<Record<string, string>>(() => ({}));

  private constructor(
    private readonly files: FileStore,
    private readonly folder: Folder,
    private readonly queue: Queue,
  ) {}

  static async open(files: FileStore, folder: Folder, queue: Queue): Promise<PhotoFiles> {
    const photoFiles = new PhotoFiles(files, folder, queue);
    await Promise.all((await folder.ids()).map((key) => photoFiles.locate(key)));
    return photoFiles;
  }

  async adopt(uri: string, key: string): Promise<void> {
    await onDisk(this.files.adopt(uri, this.folder.nameOf(key)));
    await this.locate(key);
  }

  uploadPart(key: string): Promise<Blob | null> {
    return onDisk(this.files.uploadPart(this.folder.nameOf(key)));
  }

  /** Removes the files that have left the queue. */
  async sweep(): Promise<void> {
    const located = Object.entries(this.store.getState());
    if (located.length === 0) return;
    const needed = this.queue.createdIds('photos');
    const spare = located.map(([key]) => key).filter((key) => !needed.has(key));
    if (spare.length === 0) return;
    this.store.setState(Object.fromEntries(located.filter(([key]) => needed.has(key))), true);
    await this.folder.remove(spare);
  }

  private async locate(key: string): Promise<void> {
    const uri = await onDisk(this.files.uriOf(this.folder.nameOf(key)));
    if (uri !== null) this.store.setState({ [key]: uri });
  }
}
