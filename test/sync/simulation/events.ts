import { DAY_MS, RECORDS_ACCESS } from '@odomark/core';
import type { TestServer } from '../../support';
import { addMember } from '../../support/people';
import type { Device, World } from './world';
import { attend, changePhotos, create, edit, remove } from './writes';

type Event = (world: World, device: Device, server: TestServer) => unknown;

async function changeRights(world: World) {
  const { owner, member, car, membershipId: id } = world;
  if (id === null) {
    world.membershipId = (await addMember(owner, { id: car }, member)).id;
  } else if (world.random.chance(0.2)) {
    await owner.call('removeMember', { params: { id } });
    world.membershipId = null;
  } else {
    await owner.call('editMember', {
      params: { id },
      body: { recordsAccess: world.pick([...RECORDS_ACCESS, 'edit'] as const) },
    });
  }
}

function changeSignal(world: World, device: Device) {
  const signal = world.pick(['good', 'good', 'poor', 'none']);
  device.deaf = signal === 'poor';
  return device.phone.setOnline(signal !== 'none');
}

async function workUnderground(world: World, device: Device) {
  await device.phone.setOnline(false);
  for (const write of [create, edit, edit, create, edit, edit, changePhotos]) await write(world, device);
  await device.phone.launch();
}

/** What can happen next, each with how often. */
const WEIGHTED: Record<string, [weight: number, Event]> = {
  create: [16, create],
  edit: [30, edit],
  remove: [5, remove],
  workUnderground: [4, workUnderground],
  changePhotos: [4, changePhotos],
  attend: [8, attend],
  changeRights: [5, changeRights],
  changePlan: [
    2,
    ({ owner, random }, _, server) => server[random.chance(0.5) ? 'lapsePlan' : 'grantPlan'](owner.email),
  ],
  changeSignal: [12, changeSignal],
  timePasses: [
    12,
    (_, { phone }) => {
      phone.line.deliverSlowReplies();
      phone.disk.full = false;
      return phone.wait(60_000);
    },
  ],
  setClock: [3, (world, { phone }) => (phone.clockErrorMs = world.pick([-DAY_MS, 0, DAY_MS]))],
  killSoon: [8, ({ random }, { phone }) => (phone.disk.writesUntilKill = Math.floor(random.between(0, 12)))],
  relaunch: [4, (_, { phone }) => phone.launch()],
  fillDisk: [1, (_, { phone }) => (phone.disk.full = true)],
  endSignIn: [
    1,
    ({ random }, { phone }, server) =>
      random.chance(0.5)
        ? phone.signOut()
        : server.guest.attempt(
            'signOut',
            {},
            { authorization: `Bearer ${phone.engine.connection.store.getState().accessToken}` },
          ),
  ],
};

export const EVENTS = Object.entries(WEIGHTED).flatMap(([name, [weight, happen]]) =>
  Array.from({ length: weight }, () => ({ name, happen })),
);
