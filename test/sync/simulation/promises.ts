import { deepStrictEqual, ok } from 'node:assert';
import { ENTRY_KINDS } from '@odomark/core';
import { entriesOnPhone, entriesOnServer } from '../support';
import { MARKED_FIELDS, type Entry, type Intent, type World } from './world';

const METHODS = { create: 'PUT', delete: 'DELETE', addPhoto: 'PUT', removePhoto: 'DELETE' };

/** A service and its linked expense share their marked fields, so they count as one. */
function placeOf({ kind, id, parents }: Entry, field: string) {
  return `${parents[1] ?? id} ${MARKED_FIELDS[kind].indexOf(field)}`;
}

function describe({ device, action, entry, mark = '' }: Intent) {
  return `${device.name}'s ${action} of ${entry.kind} ${entry.id} ${mark}`;
}

export function carries(item, { action, entry, field, mark }: Intent) {
  if (action === 'edit') return item.body?.[field] === mark;
  return item.method === METHODS[action] && item.entryId === (action.endsWith('Photo') ? mark : entry.id);
}

function deletes({ action, entry }: Intent, { id, parents }: Entry) {
  return action === 'delete' && [id, ...parents].includes(entry.id);
}

async function everyDeviceAgrees({ devices }: World, served) {
  for (const { name, user, phone } of devices) {
    deepStrictEqual(phone.engine.queue.store.getState().waiting, 0, `${name} still has writes waiting`);
    deepStrictEqual({ [name]: await entriesOnPhone(phone) }, { [name]: served.get(user) });
    await phone.setOnline(false);
    await phone.launch();
    deepStrictEqual(
      { [`${name}'s disk`]: await entriesOnPhone(phone) },
      { [`${name}'s disk`]: served.get(user) },
    );
  }
}

function nothingIsDoubledOrBroughtBack({ entries, intents, accepted }: World, rows) {
  for (const [id, row] of rows) {
    ok(
      entries.some((entry) => entry.id === id),
      `${id} is an entry that nobody made`,
    );
    ok(
      !accepted.some((write) => write.id === id && write.method === 'DELETE'),
      `${id} came back from deletion`,
    );
    const photosAdded = intents.filter(({ action, entry }) => action === 'addPhoto' && entry.id === id);
    ok((row.photoKeys ?? []).length <= photosAdded.length, `${id} has a photo twice`);
  }
}

/** Follows each field through the values that it held on the server. */
function noOldWriteWins({ entries, intents, accepted, retried }: World) {
  const histories = new Map<string, Intent[]>();
  for (const { id, row } of accepted.filter((write) => write.row)) {
    const entry = entries.find((each) => each.id === id);
    for (const field of MARKED_FIELDS[entry.kind]) {
      const history = histories.get(placeOf(entry, field)) ?? [];
      const intent = intents.find(({ mark }) => mark === row[field]);
      if (
        !intent ||
        intent === history.at(-1) ||
        retried.some((item) => item.method === 'PATCH' && carries(item, intent))
      )
        continue;
      const beaten = history.find(
        (earlier) => earlier.device === intent.device && intents.indexOf(earlier) >= intents.indexOf(intent),
      );
      ok(!beaten, `${describe(intent)} was applied over ${beaten?.mark}, which that device wrote no earlier`);
      histories.set(placeOf(entry, field), [...history, intent]);
    }
  }
}

function wasApplied({ intents, accepted }: World, rows, intent: Intent) {
  const { action, entry, field, mark } = intent;
  const row = rows.get(entry.id);
  const answers = accepted.filter(({ id }) => id === entry.id);
  if (action === 'edit')
    return answers.some((write) => write.method === 'PATCH' && write.row[field] === mark);
  if (action === 'delete') return !row;
  if (action === 'removePhoto') return !row?.photoKeys.includes(mark);
  const deleted = !row && answers.length > 0 && intents.some((other) => deletes(other, entry));
  if (action === 'create') return Boolean(row) || deleted;
  const removed = intents.some((other) => other.action === 'removePhoto' && other.mark === mark);
  return row?.photoKeys.includes(mark) || removed || deleted;
}

function wasReplacedByItsAuthor({ intents }: World, intent: Intent) {
  const { device, action, entry, field } = intent;
  const rewrites = (later: Intent) =>
    action === 'edit' &&
    later.action === 'edit' &&
    placeOf(later.entry, later.field) === placeOf(entry, field);
  return intents
    .slice(intents.indexOf(intent) + 1)
    .some((later) => later.device === device && (deletes(later, entry) || rewrites(later)));
}

function noWriteIsLost(world: World, rows) {
  for (const intent of world.intents.filter(({ outcome }) => outcome === 'saved')) {
    const held = intent.device.phone.attention.flatMap(({ item, dependants }) => [item, ...dependants]);
    const told = [...held, ...world.discarded].some((item) => carries(item, intent));
    ok(
      told || wasApplied(world, rows, intent) || wasReplacedByItsAuthor(world, intent),
      `${describe(intent)} was lost`,
    );
  }
}

/** Throws on the first promise that is broken. Call once every phone has come to rest. */
export async function checkPromises(world: World) {
  const served = new Map();
  for (const user of [world.member, world.owner]) served.set(user, await entriesOnServer(user));
  const rows = new Map(
    [...served.values()].flatMap((entries) => ENTRY_KINDS.flatMap((kind) => Object.entries(entries[kind]))),
  );

  await everyDeviceAgrees(world, served);
  nothingIsDoubledOrBroughtBack(world, rows);
  noOldWriteWins(world);
  noWriteIsLost(world, rows);
}
