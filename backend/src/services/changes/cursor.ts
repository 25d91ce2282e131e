import type { Head, Heads } from './heads';

/** A device's place in one counter, and how far that counter had got, in which era, when the device last looked. */
interface Mark {
  position: number;
  seen: number;
  era: string;
}

export interface Cursor {
  account: string;
  marks: Map<string, Mark>;
}

export const START: Cursor = { account: '', marks: new Map() };

const MARK = /^([uv][0-9a-f]{32})\.(\d{1,15})\.(\d{1,15})\.([0-9a-f]*)$/;

function keyOf({ scope, id }: Head): string {
  return scope[0] + id.replaceAll('-', '');
}

export function positionIn(cursor: Cursor, head: Head): number {
  return cursor.marks.get(keyOf(head))?.position ?? 0;
}

/** Null for text that is no cursor. */
export function parseCursor(text: string): Cursor | null {
  const [account = '', ...parts] = text.split('_');
  const marks = new Map<string, Mark>();
  for (const part of parts) {
    const [, key, position, seen, era = ''] = MARK.exec(part) ?? [];
    if (!key || Number(position) > Number(seen)) return null;
    marks.set(key, { position: Number(position), seen: Number(seen), era });
  }
  return { account, marks };
}

export function formatCursor({ account, readable }: Heads, positionOf: (head: Head) => number): string {
  const marks = readable.map((head) => {
    const era = Object.keys(head.eras).find((name) => head.eras[name] === head.seq);
    return [keyOf(head), positionOf(head), head.seq, era].join('.');
  });
  return [account, ...marks].join('_');
}

/**
 * Whether this is the user's cursor, and the database still holds every change that it has seen. After a
 * restore the numbers are given out again, but in a new era, so the old era's last number gives the loss away.
 */
export function isUsable(cursor: Cursor, { readable }: Heads): boolean {
  return readable.every((head) => {
    const mark = cursor.marks.get(keyOf(head));
    return mark ? mark.seen <= (head.eras[mark.era] ?? 0) : head.scope === 'vehicle';
  });
}
