import { endpoints, type EndpointName, type Write } from '../api';
import { ENTRY_KINDS, RECORD_KINDS, idSchema, type EntryKind, type RecordKind } from '../model';

/** What a queued write is aimed at. */
export type WriteTarget =
  { kind: EntryKind; id: string } | { kind: 'photos'; id: string } | { kind: 'profile' };

const KINDS_WITH_ID = [...ENTRY_KINDS, 'photos'] as const;

export function isRecordKind(kind: string): kind is RecordKind {
  return RECORD_KINDS.includes(kind as RecordKind);
}

export function writePath(target: WriteTarget): string {
  return target.kind === 'profile' ? '/me' : `/${target.kind}/${target.id}`;
}

/** Null for a path that no queued write can have. */
export function parseWritePath(path: string): WriteTarget | null {
  if (path === '/me') return { kind: 'profile' };
  const [, name, rest] = /^\/([a-z]+)\/(.+)$/.exec(path) ?? [];
  const kind = KINDS_WITH_ID.find((known) => known === name);
  const id = idSchema.safeParse(rest).data;
  return kind && id ? { kind, id } : null;
}

const ENDPOINT_AT = new Map(
  Object.entries(endpoints).map(([name, { method, path }]) => [`${method} ${path}`, name as EndpointName]),
);

/** The call that a queued write stands for. Deleting the account is never queued. */
export function writeEndpoint(method: Write['method'], target: WriteTarget): EndpointName | undefined {
  const name = ENDPOINT_AT.get(`${method} ${target.kind === 'profile' ? '/me' : `/${target.kind}/:id`}`);
  return name === 'deleteAccount' ? undefined : name;
}
