import type { EntryKind } from '@odomark/core';
import { seededRandom } from '../../../dev/drives';
import type { TestServer, TestUser } from '../../support';
import { addMember } from '../../support/people';
import { FAULTS, Phone, newDriver, newOwner } from '../support';

const FAULT_RATE = 0.3;

/** Two fields of each kind that merge apart. Every write gives one a value that no other write has. */
export const MARKED_FIELDS: Record<EntryKind, string[]> = {
  vehicles: ['make', 'model'],
  routes: ['title'],
  expenses: ['note', 'station'],
  maintenance: ['description', 'workshop'],
  documents: ['provider', 'number'],
};

export interface Device {
  name: string;
  user: TestUser;
  phone: Phone;
  /** Requests get through and replies do not, so that the same writes are sent again and again. */
  deaf?: boolean;
}

export interface Entry {
  kind: EntryKind;
  id: string;
  /** The entries whose deletion takes this one along. */
  parents: string[];
}

/** Something that a user asked of the app, and what the app said. */
export interface Intent {
  device: Device;
  action: 'create' | 'edit' | 'delete' | 'addPhoto' | 'removePhoto';
  entry: Entry;
  field?: string;
  /** The value written, or the photo's key. */
  mark?: string;
  outcome?: 'saved' | 'refused' | 'killed';
}

/** Two users and three phones around one shared car, with a record of all that was asked and answered. */
export class World {
  readonly random;
  readonly entries: Entry[] = [];
  readonly intents: Intent[] = [];
  /** Each write that the server accepted, in order, with the row as it left it. */
  readonly accepted: { method: string; id: string; row }[] = [];
  /** Writes that a user threw away or sent again from Needs attention. */
  readonly discarded = [];
  readonly retried = [];
  readonly diary: string[] = [];
  devices: Device[];
  owner: TestUser;
  member: TestUser;
  car: string;
  membershipId: string | null;

  private constructor(readonly seed: number) {
    this.random = seededRandom(seed);
  }

  static async create(server: TestServer, seed: number) {
    const world = new World(seed);
    const [owner, member] = await Promise.all([newOwner(server), newDriver(server)]);
    await server.grantPlan(owner.user.email);
    [world.owner, world.member, world.car] = [owner.user, member.user, owner.car];
    world.membershipId = (await addMember(owner.user, { id: owner.car }, member.user)).id;
    world.entries.push({ kind: 'vehicles', id: owner.car, parents: [] });
    world.devices = [
      { name: 'owner', user: owner.user, phone: owner.phone },
      { name: 'tablet', user: owner.user, phone: await Phone.signedIn(server, owner.user.email) },
      { name: 'member', ...member },
    ];
    for (const device of world.devices) {
      await device.phone.sync();
      world.tap(device);
    }
    return world;
  }

  pick<Item>(items: readonly Item[], random = this.random): Item | undefined {
    return items[Math.floor(random.between(0, items.length))];
  }

  newMark() {
    return `mark ${this.intents.length}`;
  }

  private tap(device: Device) {
    const { line } = device.phone;
    // The lanes run side by side, so each kind of request draws from its own numbers, whichever asks first.
    const base = this.random.between(0, 1e9);
    const randoms = new Map();
    line.faultFor = (name) => {
      if (device.deaf) return 'lostReply';
      if (!randoms.has(name)) randoms.set(name, seededRandom(base + Buffer.from(name).readUInt16BE()));
      const random = randoms.get(name);
      return random.chance(FAULT_RATE) ? this.pick(FAULTS, random) : undefined;
    };
    line.onAnswer = (name, input, reply) => {
      if (name !== 'sendBatch') return;
      input.body.items.forEach(({ method, path, sequence }, index) => {
        const { status, body: row } = reply.items[index];
        this.diary.push(`    ${sequence} ${method} ${path}: ${status} ${row?.code ?? row?.lostFields ?? ''}`);
        if (status < 300) this.accepted.push({ method, id: path.split('/')[2], row });
      });
    };
  }
}
