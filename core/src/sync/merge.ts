import { changedFields, groupOf, pickFields } from './fieldGroups';

/** When a write was made and, where the caller said so, its place in one device's queue. */
export interface Stamp {
  at: number;
  source?: { device: string; sequence: number };
}

interface GroupStamp {
  at: number;
  /** The device that wrote the value now held. */
  device?: string;
  /** The last write that was accepted from each device. */
  sequences?: Record<string, number>;
}

/** A row's history, as JSON that a server keeps beside it and sends to nobody. */
export interface Stamps {
  created: GroupStamp;
  edited?: Record<string, GroupStamp>;
}

interface Merge<Fields> {
  /** The part of the write to apply. Empty for a repeat. */
  accepted: Partial<Fields>;
  /** The fields in which a later edit holds another value. */
  lostFields: string[];
  stamps: Stamps;
}

/** A time in the future is clamped, or one wrong clock would win every conflict until that time came. */
export function stampOf(
  write: { updatedAt?: string; device?: string; sequence?: number },
  now: number,
): Stamp {
  const { updatedAt, device, sequence } = write;
  const at = updatedAt === undefined ? now : Math.min(Date.parse(updatedAt), now);
  return device === undefined || sequence === undefined ? { at } : { at, source: { device, sequence } };
}

function isRepeat(held: GroupStamp, { source }: Stamp): boolean {
  return source !== undefined && source.sequence <= (held.sequences?.[source.device] ?? -1);
}

function advance(held: GroupStamp, stamp: Stamp): GroupStamp {
  const { at, source } = stamp;
  const isNext = source && !isRepeat(held, stamp);
  return {
    at: Math.max(at, held.at),
    device: source?.device,
    sequences: isNext ? { ...held.sequences, [source.device]: source.sequence } : held.sequences,
  };
}

function heldStamp(stamps: Stamps, field: string): GroupStamp {
  return stamps.edited?.[groupOf(field)] ?? stamps.created;
}

function judge(held: GroupStamp, stamp: Stamp): 'wins' | 'loses' | 'repeat' {
  if (isRepeat(held, stamp)) return 'repeat';
  if (stamp.source && stamp.source.device === held.device) return 'wins';
  return stamp.at >= held.at ? 'wins' : 'loses';
}

export function firstStamps(stamp: Stamp): Stamps {
  return { created: advance({ at: stamp.at }, stamp) };
}

/** Records that a write has set these fields. */
export function stampFields(stamps: Stamps, fields: object, stamp: Stamp): Stamps {
  const names = Object.keys(fields);
  if (names.length === 0) return stamps;
  const edited = names.map((name) => [groupOf(name), advance(heldStamp(stamps, name), stamp)]);
  return { ...stamps, edited: { ...stamps.edited, ...Object.fromEntries(edited) } };
}

/** Last write wins, field by field. A device's later write beats its own earlier one whatever its clock did. */
export function mergeFields<Fields extends object>(
  current: Fields,
  stamps: Stamps,
  edits: Partial<Fields>,
  stamp: Stamp,
): Merge<Fields> {
  const accepted = pickFields(edits, (name) => judge(heldStamp(stamps, name), stamp) === 'wins');
  const lost = pickFields(edits, (name) => judge(heldStamp(stamps, name), stamp) === 'loses');
  const lostFields = Object.keys(changedFields(current, lost)).filter((name) => name in lost);
  return { accepted, lostFields, stamps: stampFields(stamps, accepted, stamp) };
}
