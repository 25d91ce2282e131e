import { expect, it } from 'vitest';
import { at, change, ids } from '../../support/entries';
import { replicaOf } from '../../support/replica';
import { serverForFile } from '../../support/serverForFile';
import { assembleCast } from './cast';

const server = serverForFile();

const makePrivate = ({ owner, vehicle, route }) =>
  Promise.all([
    owner.call('editVehicle', change(vehicle, { profileVisibility: 'private' })),
    owner.call('editRoute', change(route, { visibility: 'private' })),
  ]);

const SHARED = ['vehicle', 'vehiclePhoto', 'route', 'routePhoto', 'feed'];
const AS_MEMBER = ['vehicle', 'vehiclePhoto', 'expense', 'pulledVehicle', 'pulledExpense'];

it.each([
  ['an unfriend', 'friend', SHARED, ({ owner, friendship }) => owner.call('removeFriend', at(friendship))],
  ['a change to private', 'friend', SHARED, makePrivate],
  ['a block by the owner', 'friend', SHARED, ({ owner, users }) => owner.call('blockUser', at(users.friend))],
  [
    'a block of the owner',
    'viewer',
    AS_MEMBER,
    ({ owner, users }) => users.viewer.call('blockUser', at(owner)),
  ],
  ['a revoke', 'viewer', AS_MEMBER, ({ owner, viewing }) => owner.call('removeMember', at(viewing))],
])(
  'after %s, the %s’s next request is refused and their next pull clears the phone',
  async (_, role, had, act) => {
    const cast = await assembleCast(server, 'friends');
    const user = cast.users[role];
    const [vehiclePhoto, routePhoto] = [await cast.photoOf('vehicle'), await cast.photoOf('route')];
    const phone = await replicaOf(user);
    const gets = async (name, row) => (await user.attempt(name, at(row))).status !== 404;
    const fetches = async ({ id }) => (await user.fetch(`/photos/${id}`)).status !== 404;

    async function reachable() {
      const checks = {
        vehicle: await gets('getVehicle', cast.vehicle),
        vehiclePhoto: await fetches(vehiclePhoto),
        route: await gets('getRoute', cast.route),
        routePhoto: await fetches(routePhoto),
        feed: ids((await user.call('feed', {})).items).includes(cast.route.id),
        expense: await gets('getExpense', cast.expense),
        pulledVehicle: (await phone.pulledAccount()).vehicles.length > 0,
        pulledExpense: phone.rows.size > 0,
      };
      return Object.keys(checks).filter((name) => checks[name]);
    }

    expect(await reachable()).toEqual(had);
    await act(cast);
    expect(await reachable()).toEqual([]);
  },
);
