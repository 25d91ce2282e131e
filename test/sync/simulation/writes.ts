import { randomUUID } from 'node:crypto';
import { ENTRY_KINDS, Refusal, type EntryKind, type PhotoTarget } from '@odomark/core';
import { ApiError } from '../../../frontend/src/api/apiError';
import { discardHeld, retryHeld } from '../../../frontend/src/sync/actions/attention';
import { deleteEntry, saveEntry, saveRoute } from '../../../frontend/src/sync/actions/entries';
import { addPhotos, removePhoto } from '../../../frontend/src/sync/actions/photos';
import type { Engine } from '../../../frontend/src/sync/engine';
import { CAR, Killed, PHOTO, drive, expense, insurance, service } from '../support';
import { carries } from './promises';
import { MARKED_FIELDS, type Device, type Intent, type World } from './world';

const NEW_KINDS: EntryKind[] = [
  'expenses',
  'expenses',
  'maintenance',
  'maintenance',
  'documents',
  'routes',
  'vehicles',
];
const SAMPLES = {
  vehicles: () => CAR,
  routes: (vehicleId: string) => ({ vehicleId }),
  expenses: expense,
  maintenance: service,
  documents: insurance,
};

async function outcomeOf({ phone }: Device, action: (engine: Engine) => Promise<void>) {
  try {
    await phone.run(action);
    return 'saved';
  } catch (error) {
    if (error instanceof Killed) return 'killed';
    if (error instanceof Refusal || error instanceof ApiError) return 'refused';
    throw error;
  }
}

async function ask(world: World, intent: Intent, action: (engine: Engine) => Promise<void>) {
  const { device, entry, field = '', mark = '' } = intent;
  world.intents.push(intent);
  const line = world.diary.push(`  ${intent.action} ${entry.kind} ${entry.id} ${field} ${mark}`) - 1;
  intent.outcome = await outcomeOf(device, action);
  world.diary[line] += `: ${intent.outcome}`;
}

/** Mostly one of the oldest that this phone shows, where devices meet, or the newest, which may be unsent. */
async function pickShown(world: World, { phone, user }: Device, kinds?: EntryKind[]) {
  kinds ??= ENTRY_KINDS.filter((kind) => kind !== 'vehicles' || user === world.owner);
  await phone.run(({ view }) => view.load());
  const shown = world.entries.filter(({ kind, id }) => kinds.includes(kind) && phone.view.row(kind, id));
  return world.pick(world.pick([shown.slice(0, 2), shown.slice(-1), shown]));
}

export async function create(world: World, device: Device) {
  const kind = world.pick(NEW_KINDS);
  const vehicle = await pickShown(world, device, ['vehicles']);
  if (!vehicle && kind !== 'vehicles') return;
  const entry = {
    kind,
    id: randomUUID(),
    parents: kind === 'vehicles' || kind === 'routes' ? [] : [vehicle.id],
  };
  const [field, mark] = [MARKED_FIELDS[kind][0], world.newMark()];
  const expenseId = kind === 'maintenance' && world.random.chance(0.6) ? randomUUID() : null;
  const odometerKm = Math.round(world.random.between(1000, 90_000));
  const fields = { ...SAMPLES[kind](vehicle?.id), [field]: mark, odometerKm, expenseId };

  world.entries.push(entry);
  if (expenseId) world.entries.push({ kind: 'expenses', id: expenseId, parents: [vehicle.id, entry.id] });
  await ask(world, { device, action: 'create', entry, field, mark }, (engine) =>
    kind === 'routes'
      ? saveRoute(engine, entry.id, fields as object, drive())
      : saveEntry(engine, kind, entry.id, fields),
  );
}

export async function edit(world: World, device: Device) {
  const entry = await pickShown(world, device);
  if (!entry) return;
  const [field, mark] = [world.pick(MARKED_FIELDS[entry.kind]), world.newMark()];
  const odometerKm = world.random.chance(0.3) ? Math.round(world.random.between(1000, 90_000)) : undefined;
  await ask(world, { device, action: 'edit', entry, field, mark }, (engine) =>
    saveEntry(engine, entry.kind, entry.id, { [field]: mark, odometerKm }),
  );
}

export async function remove(world: World, device: Device) {
  const entry = await pickShown(world, device);
  if (!entry || entry.id === world.car) return;
  await ask(world, { device, action: 'delete', entry }, (engine) =>
    deleteEntry(engine, entry.kind, entry.id),
  );
}

export async function changePhotos(world: World, device: Device) {
  const entry = await pickShown(world, device, ['vehicles', 'routes']);
  if (!entry) return;
  const target = { kind: entry.kind, id: entry.id } as Extract<PhotoTarget, { id: string }>;
  const keys = ({ view }: Engine) => view.row(target.kind, target.id).photoKeys;
  const [oldest] = keys(device.phone.engine);
  if (oldest && world.random.chance(0.4)) {
    await ask(world, { device, action: 'removePhoto', entry, mark: oldest }, (engine) =>
      removePhoto(engine, target, oldest),
    );
    return;
  }
  const intent: Intent = { device, action: 'addPhoto', entry };
  await ask(world, intent, async (engine) => {
    await addPhotos(engine, target, [PHOTO]);
    intent.mark = keys(engine).at(-1);
  });
}

/** Retries, corrects or discards something in Needs attention. */
export async function attend(world: World, device: Device) {
  const held = world.pick(device.phone.attention);
  if (!held) return;
  const { item, dependants } = held;
  const entry = world.entries.find(({ id }) => id === item.entryId);
  const choice = world.pick(['retry', 'discard', entry && item.method === 'PUT' ? 'correct' : 'retry']);
  world.diary.push(`  ${choice} ${item.id} ${item.method} ${item.entryId}`);

  if (choice === 'correct') {
    const [field, mark] = [world.pick(MARKED_FIELDS[entry.kind]), world.newMark()];
    await ask(world, { device, action: 'edit', entry, field, mark }, (engine) =>
      saveEntry(engine, entry.kind, entry.id, { [field]: mark }, { attentionId: item.id }),
    );
  } else if (choice === 'retry') {
    world.retried.push(item);
    // An edit or deletion that is retried is asked for anew, so it replaces what its author wrote in between.
    const again =
      item.method === 'PUT'
        ? []
        : world.intents.filter((intent) => intent.device === device && carries(item, intent));
    world.intents.push(...again.map((intent) => ({ ...intent })));
    await outcomeOf(device, (engine) => retryHeld(engine, item.id));
  } else {
    world.discarded.push(item, ...dependants.filter(({ kind }) => kind !== 'routes'));
    await outcomeOf(device, (engine) => discardHeld(engine, item.id));
  }
}
