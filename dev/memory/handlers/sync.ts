import {
  RECORD_KINDS,
  Refusal,
  parseRequest,
  parseWritePath,
  writeEndpoint,
  type Change,
  type Write,
  type WriteResult,
} from '@odomark/core';
import { found } from '../lookups';
import { accountFor } from '../served';
import { hasRight } from '../standings';
import type { Call, Handlers } from '../state';
import { accountHandlers } from './account';
import { entryHandlers } from './entries';

const QUEUEABLE: Partial<Handlers> = { ...accountHandlers, ...entryHandlers };

/** What a device has been sent: the account as text, and the rows of these users and vehicles up to a revision. */
interface Progress {
  server: string;
  revision: number;
  parentIds: string[];
  account: string;
}

function progressOf(cursor: string | undefined, { state }: Call): Progress | undefined {
  const start = JSON.stringify({ server: state.id }).slice(0, -1);
  return cursor?.startsWith(start) ? (JSON.parse(cursor) as Progress) : undefined;
}

function answer({ method, path, body, updatedAt, sequence }: Write, call: Call): WriteResult {
  try {
    const target = found(parseWritePath(path));
    const name = found(writeEndpoint(method, target));
    const handler = QUEUEABLE[name] as (request: unknown, call: Call) => unknown;
    const reply = handler(parseRequest(name, { params: target, body: { updatedAt, ...body } }), {
      ...call,
      sequence,
    });
    return reply ? { status: 200, body: reply } : { status: 204, body: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, body: error.toBody(call.language) };
  }
}

export const syncHandlers = {
  sendBatch: ({ body }, call) => ({ items: body.items.map((write) => answer(write, call)) }),

  pull({ query }, call) {
    const { state, userId } = call;
    const account = accountFor(call);
    const readable = account.vehicles
      .map(({ id }) => id)
      .filter((id) => hasRight(call, 'readRecords', 'vehicles', id));
    const before = progressOf(query.cursor, call);
    const after: Progress = {
      server: state.id,
      revision: state.revision,
      parentIds: [userId, ...readable],
      account: JSON.stringify(account),
    };

    const items: Change[] =
      before?.account === after.account ? [] : [{ kind: 'account', id: userId, row: account }];
    for (const kind of ['routes', ...RECORD_KINDS] as const) {
      for (const [id, { row, parentId, revision }] of state.entries[kind]) {
        const isSent = before?.parentIds.includes(parentId) && revision <= before.revision;
        if (after.parentIds.includes(parentId) && !isSent) items.push({ kind, id, row } as Change);
      }
    }
    return { items, cursor: JSON.stringify(after), more: false, reset: Boolean(query.cursor) && !before };
  },
} satisfies Partial<Handlers>;
