import { Refusal, type EntryKind } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import type { Call } from '../http/handler';
import { sentWrite, type SentWrite, type WriteRequest, type Written } from '../services/entries/sentWrite';

type WriteHandler<Reply> = (request: WriteRequest, call: Call) => Promise<Reply>;

interface EntryWrites<Kind extends EntryKind> {
  put: WriteHandler<Written<Kind>>;
  edit: WriteHandler<Written<Kind>>;
  remove: WriteHandler<void>;
}

/** The PUT, PATCH and DELETE handlers of one kind of entry, over the service that writes it. */
export function entryWrites<Kind extends EntryKind>(
  kind: Kind,
  write: (db: EntityManager, sent: SentWrite<Kind>) => Promise<Written<Kind> | null>,
): EntryWrites<Kind> {
  const save =
    (method: 'PUT' | 'PATCH'): WriteHandler<Written<Kind>> =>
    async (request, call) => {
      const row = await write(call.db, sentWrite(kind, method, request, call));
      if (!row) throw new Refusal('deleted');
      return row;
    };
  return {
    put: save('PUT'),
    edit: save('PATCH'),
    async remove(request, call) {
      await write(call.db, sentWrite(kind, 'DELETE', request, call));
    },
  };
}
