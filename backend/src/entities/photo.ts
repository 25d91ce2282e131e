import type { PhotoTarget } from '@odomark/core';
import { key, table, text, timestamp, uuid } from './columns';

export interface Photo {
  key: string;
  ownerId: string;
  targetKind: PhotoTarget['kind'];
  /** An avatar's target is its user. */
  targetId: string;
  /**
   * The row is written before the files and outlives them. So a crash orphans no file,
   * and a repeated upload brings no deleted photo back.
   */
  state: 'arriving' | 'attached' | 'discarded' | 'removed';
  changedAt: Date;
}

export const PhotoEntity = table<Photo>('photos', {
  key,
  ownerId: uuid,
  targetKind: text,
  targetId: uuid,
  state: text,
  changedAt: { ...timestamp, updateDate: true },
});
