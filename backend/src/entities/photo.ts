import type { PhotoTarget } from '@odomark/core';
import { EntitySchema } from 'typeorm';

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

export const PhotoEntity = new EntitySchema<Photo>({
  name: 'photos',
  columns: {
    key: { type: 'uuid', primary: true },
    ownerId: { name: 'owner_id', type: 'uuid' },
    targetKind: { name: 'target_kind', type: 'text' },
    targetId: { name: 'target_id', type: 'uuid' },
    state: { type: 'text' },
    changedAt: { name: 'changed_at', type: 'timestamptz', updateDate: true },
  },
});
