import { RECORD_KINDS, type Account, type Change, type Changes } from '@odomark/core';
import { jsonObject } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import type { Call } from '../../http/handler';
import { readProfile } from '../account/profile';
import { readGarage } from '../entries/readVehicles';
import { ROW_FIELDS, type NumberedKind } from '../entries/tables';
import { listBlocked } from '../social/blocks';
import { listFriendships } from '../social/friendships';
import { listAccountMembers } from '../social/readMembers';
import type { Scope } from './counters';
import { START, formatCursor, isUsable, parseCursor, positionIn, type Cursor } from './cursor';
import { readHeads, type Heads } from './heads';

const PAGE_ROWS = 1000;

function changesSql(scope: Scope, kinds: readonly NumberedKind[]): string {
  const next = `AND seq > $2 ORDER BY seq LIMIT ${PAGE_ROWS}`;
  const sources = kinds.map(
    (kind) =>
      `(SELECT '${kind}', id, ${jsonObject(ROW_FIELDS[kind])}, seq FROM ${kind} WHERE ${scope}_id = $1 ${next})`,
  );
  return `
    (SELECT kind, id, NULL::json AS row, seq FROM tombstones
      WHERE holder_id = $1 AND scope = '${scope}' AND kind <> 'vehicles' ${next})
    UNION ALL ${sources.join(' UNION ALL ')} ORDER BY seq LIMIT $3`;
}

const CHANGES = { user: changesSql('user', ['routes']), vehicle: changesSql('vehicle', RECORD_KINDS) };

async function readAccount(call: Call): Promise<Account> {
  const { db, userId, services } = call;
  return {
    profile: await readProfile(db, services.settings, userId),
    vehicles: await readGarage(db, userId),
    members: await listAccountMembers(call),
    friendships: await listFriendships(db, userId),
    blocked: await listBlocked(db, userId),
  };
}

async function readPage(call: Call, heads: Heads, cursor: Cursor): Promise<Omit<Changes, 'reset'>> {
  const items: Change[] = [];
  // The account comes first, so that a device knows each vehicle before its records.
  if (cursor.account !== heads.account)
    items.push({ kind: 'account', id: call.userId, row: await readAccount(call) });

  const positions = new Map(heads.readable.map((head) => [head, positionIn(cursor, head)]));
  let room = PAGE_ROWS;
  for (const [head, position] of positions) {
    if (room === 0 || position === head.seq) continue;
    const rows = await sql<Change & { seq: string }>(call.db, CHANGES[head.scope], [head.id, position, room]);
    positions.set(head, rows.length < room ? head.seq : Number(rows.at(-1)?.seq));
    room -= rows.length;
    items.push(...rows.map(({ seq, ...change }) => change as Change));
  }
  return {
    items,
    cursor: formatCursor(heads, (head) => positions.get(head) ?? 0),
    more: [...positions].some(([head, position]) => position < head.seq),
  };
}

function isUpToDate(cursor: Cursor, heads: Heads): boolean {
  const isLevel = heads.readable.every((head) => positionIn(cursor, head) === head.seq);
  return isLevel && cursor.account === heads.account && isUsable(cursor, heads);
}

/** What has changed for this user since the cursor. With nothing new, it costs one query. */
export async function pull(call: Call, text: string | undefined): Promise<Changes> {
  const cursor = text ? parseCursor(text) : null;
  if (text && cursor && isUpToDate(cursor, await readHeads(call.db, call.userId))) {
    return { items: [], cursor: text, more: false, reset: false };
  }
  // One snapshot, so that the rights, the counters and the rows agree.
  return call.db.transaction('REPEATABLE READ', async (db) => {
    const heads = await readHeads(db, call.userId);
    const from = cursor && isUsable(cursor, heads) ? cursor : START;
    return { ...(await readPage({ ...call, db }, heads, from)), reset: Boolean(text) && from === START };
  });
}
