import type { TestServer } from '../../support';
import { Killed } from '../support';
import { EVENTS } from './events';
import { checkPromises } from './promises';
import { World, type Device } from './world';

const STEPS = 120;

/** The user opens the app again, and signs in if it asks. Either may be killed in its turn. */
async function pickUp({ phone, user }: Device) {
  while (phone.killed || !phone.engine) {
    phone.disk.full = false;
    await (phone.killed ? phone.launch() : phone.signIn(user.email)).catch(unlessKilled);
  }
}

function unlessKilled(error: unknown) {
  if (!(error instanceof Killed)) throw error;
}

async function comeToRest({ devices }: World) {
  for (const { phone } of devices) {
    Object.assign(phone.disk, { full: false, writesUntilKill: Infinity });
    phone.line.faultFor = () => undefined;
    phone.line.deliverSlowReplies();
    await phone.setOnline(true);
  }
  // Nobody touches the app: its own timers must send what waits, and then bring what the others sent.
  for (const device of [...devices, ...devices]) {
    await device.phone.wait(60_000);
    await pickUp(device);
  }
}

/** Runs one seed. If a promise is broken, the error's `diary` tells what led there. */
export async function simulate(server: TestServer, seed: number) {
  const world = await World.create(server, seed);
  try {
    for (let step = 0; step < STEPS; step += 1) {
      const [device, { name, happen }] = [world.pick(world.devices), world.pick(EVENTS)];
      world.diary.push(`${device.name}${device.phone.killed ? ', killed' : ''}: ${name}`);
      await pickUp(device);
      await Promise.resolve(happen(world, device, server)).catch(unlessKilled);
    }
    world.diary.push('all come to rest');
    await comeToRest(world);
    await checkPromises(world);
    return world;
  } catch (error) {
    throw Object.assign(error, { diary: world.diary.join('\n') });
  }
}
