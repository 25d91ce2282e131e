import { randomUUID } from 'node:crypto';
import { endpoints } from '@odomark/core';
import { sendPhoto } from '../../support';
import { add, at, change, creation } from '../../support/entries';
import { invitation } from '../../support/people';
import { USERS } from './cast';

const OWNER = ['owner'];
const EDITORS = [...OWNER, 'editor'];
const READERS = [...EDITORS, 'viewer'];
const MEMBERS = [...READERS, 'routesOnly'];
const UNBLOCKED = USERS.filter((role) => role !== 'blocked');

const ROUTE_SEERS = { private: OWNER, friends: [...OWNER, 'friend'], public: UNBLOCKED };
const VEHICLE_SEERS = { private: MEMBERS, friends: [...MEMBERS, 'friend'], public: UNBLOCKED };

/**
 * A row says who `sees` the thing (the others get 404) and which of them are `allowed` (the others get 403).
 * Where `sees` depends on visibility, the row is tried at each. Signed out, every row gets 401.
 */
function row(name, input, rules = {}) {
  const { method, path } = endpoints[name];
  const send = async (user, cast) => (await user.attempt(name, await input(cast, user))).status;
  return { route: `${method} /api${path}`, sees: USERS, send, ...rules };
}

/** For a call that everyone may make: leaving the thing out of the reply counts as 404. */
function listing(name, input, thing, sees) {
  async function send(user, cast) {
    const { status, body } = await user.attempt(name, input(cast));
    return status === 200 && !JSON.stringify(body).includes(cast[thing].id) ? 404 : status;
  }
  return { ...row(name, input), about: thing, sees, send };
}

const nothing = () => ({});
const onVehicle = ({ vehicle }) => ({ vehicleId: vehicle.id });
/** Changes the cast, so it gets one of its own. */
const SPOILS = { spoils: true };

const recordRows = [
  ['Expense', 'listExpenses'],
  ['Maintenance', 'listMaintenance'],
  ['Document', 'listDocuments'],
].flatMap(([name, list]) => {
  const fresh = (cast) => add(cast.owner, name, onVehicle(cast));
  return [
    row(list, ({ vehicle }) => at(vehicle), { sees: VEHICLE_SEERS, allowed: READERS }),
    row(`put${name}`, (cast) => creation(name, onVehicle(cast)), { sees: VEHICLE_SEERS, allowed: EDITORS }),
    row(`get${name}`, async (cast) => at(await fresh(cast)), { sees: READERS }),
    row(`edit${name}`, async (cast) => change(await fresh(cast), {}), { sees: READERS, allowed: EDITORS }),
    row(`delete${name}`, async (cast) => at(await fresh(cast)), { sees: READERS, allowed: EDITORS }),
  ];
});

const shareableRows = [
  ['Vehicle', 'vehicle', VEHICLE_SEERS],
  ['Route', 'route', ROUTE_SEERS],
].flatMap(([name, thing, sees]) => {
  const repeat = { updatedAt: '2020-01-01T00:00:00Z' };
  const upload = async (user, cast) => (await sendPhoto(user, cast.targets[thing])).status;
  return [
    row(`get${name}`, (cast) => at(cast[thing]), { sees }),
    row(`put${name}`, (cast) => creation(name, repeat, cast[thing].id), { sees, allowed: OWNER }),
    row(`edit${name}`, (cast) => change(cast[thing], {}), { sees, allowed: OWNER }),
    row(`delete${name}`, (cast) => at(cast[thing]), { sees, allowed: OWNER, ...SPOILS }),
    { route: `POST /api/${thing}s/:id/photos`, sees, allowed: OWNER, send: upload },
  ];
});

const photoRows = [
  ['vehicle', VEHICLE_SEERS],
  ['route', ROUTE_SEERS],
  ['avatar', UNBLOCKED],
].flatMap(([about, sees]) => {
  const send = async (user, cast) => (await user.fetch(`/photos/${(await cast.photoOf(about)).id}`)).status;
  return [
    { route: 'GET /api/photos/:id', about, sees, send },
    row('deletePhoto', async (cast) => at(await cast.photoOf(about)), { about, sees, allowed: OWNER }),
  ];
});

async function sendInBatch(user, cast) {
  const items = [
    { method: 'PUT', path: `/expenses/${randomUUID()}`, body: creation('Expense', onVehicle(cast)).body },
  ];
  const { status, body } = await user.attempt('sendBatch', { body: { items } });
  return body.items?.[0].status ?? status;
}

async function linkToSpareVehicle({ owner }) {
  const link = await owner.call('inviteMember', invitation(await add(owner, 'Vehicle')));
  return { params: { code: link.inviteCode } };
}

const reportOf = (subject, { id }) => ({ body: { subject, subjectId: id, reason: 'spam' } });
const NOT_ONESELF = { except: { owner: 422 } };
const ASK_TO_JOIN = { sees: UNBLOCKED, ...SPOILS };

export const ROWS = [
  ...recordRows,
  ...shareableRows,
  ...photoRows,
  { ...row('sendBatch'), sees: VEHICLE_SEERS, allowed: EDITORS, send: sendInBatch },
  listing('putRoute', (cast) => creation('Route', onVehicle(cast)), 'vehicle', [...OWNER, 'routesOnly']),
  listing('listVehicles', nothing, 'vehicle', MEMBERS),
  listing('listRoutes', nothing, 'route', OWNER),
  listing('pull', nothing, 'vehicle', MEMBERS),
  listing('pull', nothing, 'expense', READERS),
  listing('pull', nothing, 'route', OWNER),
  listing('pull', nothing, 'viewing', [...OWNER, 'viewer']),

  listing('feed', nothing, 'route', { ...ROUTE_SEERS, private: [], friends: ['friend'] }),
  listing('listUserRoutes', ({ owner }) => at(owner), 'route', { ...ROUTE_SEERS, private: [] }),
  listing('getUser', ({ owner }) => at(owner), 'vehicle', VEHICLE_SEERS),
  listing(
    'findUsers',
    ({ owner }) => ({ query: { username: owner.username } }),
    'owner',
    UNBLOCKED.slice(0, -1),
  ),
  row('previewRoute', ({ route }) => at(route), { sees: ROUTE_SEERS, allowed: OWNER }),
  row('likeRoute', ({ route }) => at(route), { sees: ROUTE_SEERS }),
  row('unlikeRoute', ({ route }) => at(route), { sees: ROUTE_SEERS }),
  row('report', ({ route }) => reportOf('route', route), {
    about: 'route',
    sees: ROUTE_SEERS,
    ...NOT_ONESELF,
  }),
  row('report', ({ owner }) => reportOf('user', owner), { about: 'user', ...NOT_ONESELF }),

  listing('listFriendships', nothing, 'friendship', [...OWNER, 'friend']),
  row('requestFriend', ({ owner }) => ({ body: { username: owner.username } }), {
    except: { owner: 422, blocked: 422 },
    ...SPOILS,
  }),
  row('answerFriend', ({ friendship }) => ({ ...at(friendship), body: { status: 'accepted' } }), {
    sees: [...OWNER, 'friend'],
    allowed: ['friend'],
  }),
  // The friend has ended it by the owner's turn.
  row('removeFriend', ({ friendship }) => at(friendship), { sees: ['friend'], ...SPOILS }),
  row('blockUser', ({ owner }) => at(owner), { ...NOT_ONESELF, ...SPOILS }),
  row('unblockUser', ({ owner }) => at(owner)),

  row('listMembers', ({ vehicle }) => at(vehicle), { sees: VEHICLE_SEERS, allowed: OWNER }),
  row('inviteMember', ({ vehicle }) => invitation(vehicle), { sees: VEHICLE_SEERS, allowed: OWNER }),
  row('editMember', ({ viewing }) => ({ ...at(viewing), body: {} }), {
    sees: [...OWNER, 'viewer'],
    allowed: OWNER,
  }),
  row('acceptMember', ({ viewing }) => at(viewing), { sees: [...OWNER, 'viewer'], allowed: ['viewer'] }),
  row('removeMember', ({ viewing }) => at(viewing), { sees: [...OWNER, 'viewer'], ...SPOILS }),
  row('getInvite', linkToSpareVehicle, ASK_TO_JOIN),
  row('acceptInvite', linkToSpareVehicle, { ...ASK_TO_JOIN, ...NOT_ONESELF }),
  row('declineInvite', linkToSpareVehicle, ASK_TO_JOIN),

  listing('getProfile', nothing, 'owner', OWNER),
  listing('editProfile', () => ({ body: { language: 'en' } }), 'owner', OWNER),
  {
    route: 'POST /api/me/avatar',
    sees: USERS,
    send: async (user) => (await sendPhoto(user, { kind: 'avatar' })).status,
  },
  row('reportPurchase', ({ server }, user) => ({ body: server.stores.buy({ accountId: user.id }) }), SPOILS),
  row('signOut', nothing, SPOILS),
  row('deleteAccount', nothing, SPOILS),
];

/** These take no token, so an empty request gets this same answer from everyone. */
export const OPEN_ROWS = {
  'GET /api/health': 204,
  'GET /api/config': 200,
  'GET /api/openapi.json': 200,
  'POST /api/auth/code': 422,
  'POST /api/auth/session': 422,
  'POST /api/auth/refresh': 422,
  'POST /api/auth/social': 422,
  'POST /api/auth/social/session': 422,
  'GET /api/auth/social/callback': 422,
  'POST /api/auth/social/callback': 422,
  'POST /api/stores/apple': 422,
  'POST /api/stores/google': 401,
  'GET /invite/:code': 200,
  'GET /delete-account': 200,
  'POST /delete-account': 422,
};
