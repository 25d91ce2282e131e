import type { Readable } from 'node:stream';
import type { PhotoSize } from '@odomark/core';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const satisfies PhotoSize[];

/** Where the JPEG files are kept. */
export interface PhotoStore {
  write(key: string, size: PhotoSize, bytes: Buffer): Promise<void>;
  /** Null where there is no such file. */
  read(key: string, size: PhotoSize): Promise<Readable | null>;
  /** Removes every size. It is safe to repeat. */
  remove(key: string): Promise<void>;
}

/** The same in a folder and in a bucket, so that a plain copy moves photos from one to the other. */
export function photoFileName(key: string, size: PhotoSize): string {
  return `${key.slice(0, 2)}/${key}/${size}.jpg`;
}
