import { uploadPhoto } from '../../support';
import { add, at } from '../../support/entries';
import { addMember, befriend } from '../../support/people';

/** The owner comes last, so that what only they can destroy is still there for the others to try. */
export const USERS = ['blocked', 'stranger', 'friend', 'revoked', 'routesOnly', 'viewer', 'editor', 'owner'];

/** An owner with a vehicle and a route at one visibility, and one user for each way of standing to them. */
export async function assembleCast(server, visibility) {
  const users = Object.fromEntries(
    await Promise.all(USERS.map(async (role) => [role, await server.signIn()])),
  );
  const { owner } = users;
  await server.grantPlan(owner.email);
  const vehicle = await add(owner, 'Vehicle', { profileVisibility: visibility });
  const route = await add(owner, 'Route', { visibility, vehicleId: vehicle.id });
  const expense = await add(owner, 'Expense', { vehicleId: vehicle.id });

  await addMember(owner, vehicle, users.editor, { recordsAccess: 'edit', canRoute: false });
  const viewing = await addMember(owner, vehicle, users.viewer, { recordsAccess: 'view', canRoute: false });
  await addMember(owner, vehicle, users.routesOnly, { recordsAccess: 'none' });
  await owner.call('removeMember', at(await addMember(owner, vehicle, users.revoked)));
  const friendship = await befriend(owner, users.friend);
  await befriend(owner, users.blocked);
  await addMember(owner, vehicle, users.blocked);
  await owner.call('blockUser', at(users.blocked));

  const targets = {
    vehicle: { kind: 'vehicles', id: vehicle.id },
    route: { kind: 'routes', id: route.id },
    avatar: { kind: 'avatar' },
  };
  const photoOf = async (name) => ({ id: await uploadPhoto(owner, targets[name]) });
  return { server, users, owner, vehicle, route, expense, viewing, friendship, targets, photoOf };
}
