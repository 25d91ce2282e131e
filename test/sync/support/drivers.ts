import type { TestServer } from '../../support';
import { at } from '../../support/entries';
import { addMember } from '../../support/people';
import { Phone } from './phone';
import { CAR } from './samples';

/** A new user with a phone. */
export async function newDriver(server: TestServer) {
  const user = await server.signIn();
  return { user, phone: await Phone.signedIn(server, user.email) };
}

/** A new user with a phone and a car that has synced. */
export async function newOwner(server: TestServer) {
  const driver = await newDriver(server);
  return { ...driver, car: await driver.phone.add('vehicles', CAR) };
}

/** An owner, and a member who may edit the car's records. */
export async function newSharedCar(server: TestServer) {
  const [owner, member] = await Promise.all([newOwner(server), newDriver(server)]);
  const { params } = at(await addMember(owner.user, { id: owner.car }, member.user));
  await member.phone.sync();
  return {
    owner,
    member,
    car: owner.car,
    setAccess: (recordsAccess) => owner.user.call('editMember', { params, body: { recordsAccess } }),
    revoke: () => owner.user.call('removeMember', { params }),
  };
}
