import type { Membership } from '@odomark/core';
import type { DevServer } from '../server';
import { entry, signInAs, type DemoUser } from './demoUser';
import { DEMO_EMAIL } from './login';
import { drawVehicle, drawView, type Light } from './pictures';
import { recordsOf } from './records';
import * as habits from './routes';
import { CAR, ELECTRIC_CAR, MOTORBIKE, type VehicleStory } from './vehicles';

interface Person extends DemoUser {
  id: string;
  username: string;
}

/** What a test needs to reach each screen. */
export interface Demo {
  email: string;
  carId: string;
  electricCarId: string;
  routeId: string;
  friendId: string;
  friendsVehicleId: string;
  friendsRouteId: string;
  inviteCode: string;
}

const FRIENDS_MOTORBIKE: VehicleStory = {
  ...MOTORBIKE,
  fields: { ...MOTORBIKE.fields, name: 'Versys', make: 'Kawasaki', model: 'Versys 650', plate: 'DM-309-OK' },
  paint: '#65A30D',
};

async function join(server: DevServer, username: string, avatar?: Light): Promise<Person> {
  const user = await signInAs(server, DEMO_EMAIL.replace('demo', username));
  const { id } = await user.call('editProfile', { body: { username } });
  if (avatar) await user.addPhoto({ kind: 'avatar' }, await drawView(avatar, username.length));
  return { ...user, id, username };
}

async function addVehicle(owner: Person, story: VehicleStory, lights: Light[]): Promise<string> {
  const vehicle = entry('vehicles', story.fields);
  await owner.save([vehicle, ...recordsOf(story, vehicle.id)]);
  for (const light of lights) {
    await owner.addPhoto(
      { kind: 'vehicles', id: vehicle.id },
      await drawVehicle(story.fields.kind, story.paint, light),
    );
  }
  return vehicle.id;
}

/** Gives the id of the first route, which has the photos. */
async function addRoutes(
  driver: Person,
  theirs: habits.Habit[],
  vehicleId: string | null,
  lights: Light[] = [],
): Promise<string> {
  const routes = habits.routesOf(theirs, vehicleId);
  const id = routes[0]?.id ?? '';
  await driver.save(routes);
  for (const [index, light] of lights.entries()) {
    await driver.addPhoto({ kind: 'routes', id }, await drawView(light, routes.length + index));
  }
  return id;
}

async function befriend(one: Person, other: Person): Promise<void> {
  const { id } = await one.call('requestFriend', { body: { username: other.username } });
  await other.call('answerFriend', { params: { id }, body: { status: 'accepted' } });
}

async function share(owner: Person, vehicleId: string, member: Person, rights: Membership): Promise<void> {
  const body = { ...rights, username: member.username };
  const { id } = await owner.call('inviteMember', { params: { id: vehicleId }, body });
  await member.call('acceptMember', { params: { id } });
}

export async function hasDemo(server: DevServer): Promise<boolean> {
  const demo = await signInAs(server, DEMO_EMAIL);
  return (await demo.call('listVehicles', {})).items.length > 0;
}

/** Makes the demo account and the people around it through the API, with two years of history up to today. */
export async function seedDemo(server: DevServer): Promise<Demo> {
  const demo = await join(server, 'demo');
  const partner = await join(server, 'volt_and_vista', 'day');
  const friend = await join(server, 'hairpin_hunter', 'dusk');
  const stranger = await join(server, 'sunday_driver');
  await server.grantPlan(DEMO_EMAIL);
  await befriend(demo, partner);
  await befriend(friend, demo);
  await stranger.call('requestFriend', { body: { username: demo.username } });

  const carId = await addVehicle(demo, CAR, ['day', 'dusk', 'dawn']);
  const motorbikeId = await addVehicle(demo, MOTORBIKE, ['dawn', 'day']);
  const electricCarId = await addVehicle(partner, ELECTRIC_CAR, ['dusk']);
  const friendsVehicleId = await addVehicle(friend, FRIENDS_MOTORBIKE, ['day', 'dusk']);
  await share(partner, electricCarId, demo, { canRoute: true, recordsAccess: 'edit' });
  await share(demo, carId, partner, { canRoute: true, recordsAccess: 'view' });
  const { inviteCode } = await friend.call('inviteMember', {
    params: { id: friendsVehicleId },
    body: { canRoute: true, recordsAccess: 'none' },
  });

  const routeId = await addRoutes(demo, habits.CAR_HABITS, carId, ['day', 'dusk']);
  await addRoutes(demo, habits.MOTORBIKE_HABITS, motorbikeId, ['dawn']);
  await addRoutes(demo, habits.ELECTRIC_CAR_HABITS, electricCarId);
  await addRoutes(partner, habits.PARTNER_HABITS, electricCarId);
  await addRoutes(stranger, habits.STRANGER_HABITS, null, ['day']);
  const friendsRouteId = await addRoutes(friend, habits.FRIEND_HABITS, friendsVehicleId, ['dawn', 'dusk']);
  for (const fan of [partner, friend]) await fan.call('likeRoute', { params: { id: routeId } });
  await demo.call('likeRoute', { params: { id: friendsRouteId } });

  return {
    email: DEMO_EMAIL,
    carId,
    electricCarId,
    routeId,
    friendId: friend.id,
    friendsVehicleId,
    friendsRouteId,
    inviteCode: inviteCode ?? '',
  };
}
