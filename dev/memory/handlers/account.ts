import {
  DAY_MS,
  firstStamps,
  givenUsername,
  mergeFields,
  RECORD_KINDS,
  Refusal,
  UNIT_PRESETS,
  type ProfileFields,
  type Session,
} from '@odomark/core';
import { found, friendshipsOf, membersOf, rowsOf, userIdNamed } from '../lookups';
import { profileFor } from '../served';
import type { Call, Handlers, State, StoredUser } from '../state';
import { amend, clearVehicle, stampFor } from '../writes';

const SUBSCRIPTION_MS = 30 * DAY_MS;

function sixDigits(): string {
  return String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
}

export function userAt(state: State, email: string): StoredUser | undefined {
  return [...state.users.values()].find(({ profile }) => profile.email === email);
}

export function subscribe({ profile }: StoredUser, until: number = Date.now() + SUBSCRIPTION_MS): void {
  profile.plan = 'gtr';
  profile.planExpiresAt = new Date(until).toISOString();
}

export function endSignIns({ sessions }: State, userId: string): void {
  for (const [token, holder] of sessions) if (holder === userId) sessions.delete(token);
}

function createUser(state: State, email: string): string {
  const id = crypto.randomUUID();
  state.users.set(id, {
    profile: {
      ...UNIT_PRESETS.metric,
      id,
      email,
      username: givenUsername(sixDigits()),
      defaultVisibility: 'private',
      language: null,
      avatarKey: null,
      avatarUrl: null,
      plan: 'free',
      planExpiresAt: null,
      updatedAt: new Date().toISOString(),
    },
    stamps: firstStamps({ at: 0 }),
    zones: [],
    blockedIds: new Set(),
  });
  return id;
}

function sessionOf(call: Call, token: string): Session {
  const userId = call.state.sessions.get(token);
  if (!userId) throw new Refusal('unauthorized');
  return { accessToken: token, refreshToken: token, user: profileFor({ ...call, userId }) };
}

function refuseSocialSignIn(): never {
  throw new Refusal('social_failed');
}

function removeUser(state: State, userId: string): void {
  for (const { id } of rowsOf(state, 'vehicles', userId)) {
    clearVehicle(state, id);
    state.entries.vehicles.delete(id);
  }
  for (const { id } of rowsOf(state, 'routes', userId)) {
    state.entries.routes.delete(id);
    state.tracks.delete(id);
  }
  for (const kind of RECORD_KINDS) {
    for (const { id, createdBy } of rowsOf(state, kind))
      if (createdBy === userId) amend(state, kind, id, { createdBy: null });
  }
  for (const member of membersOf(state)) if (member.userId === userId) state.members.delete(member.id);
  for (const { id } of friendshipsOf(state, userId)) state.friendships.delete(id);
  for (const { likerIds } of state.tracks.values()) likerIds.delete(userId);
  for (const { blockedIds } of state.users.values()) blockedIds.delete(userId);
  for (const [key, { ownerId }] of state.photos) if (ownerId === userId) state.photos.delete(key);
  endSignIns(state, userId);
  state.users.delete(userId);
}

export const accountHandlers = {
  health: () => undefined,
  getConfig: () => ({ socialProviders: [], termsUrl: null, privacyUrl: null, contactUrl: null }),
  startSocialSignIn: refuseSocialSignIn,
  finishSocialSignIn: refuseSocialSignIn,
  refresh: ({ body }, call) => sessionOf(call, body.refreshToken),
  signOut: (_, { state, accessToken }) => void state.sessions.delete(accessToken ?? ''),
  getProfile: (_, call) => profileFor(call),
  deleteAccount: (_, { state, userId }) => removeUser(state, userId),

  requestCode({ body }, { state }) {
    // Setting it anew puts it last, where the dev panel looks.
    state.codes.delete(body.email);
    state.codes.set(body.email, sixDigits());
  },

  signIn({ body: { email, code } }, call) {
    const { state } = call;
    if (state.codes.get(email) !== code) throw new Refusal('wrong_code');
    state.codes.delete(email);
    const known = userAt(state, email);
    const token = crypto.randomUUID();
    state.sessions.set(token, known?.profile.id ?? createUser(state, email));
    return { ...sessionOf(call, token), newAccount: !known };
  },

  editProfile({ body: { updatedAt, ...edits } }, call) {
    const user = found(call.state.users.get(call.userId));
    const { accepted, lostFields, stamps } = mergeFields<ProfileFields>(
      user.profile,
      user.stamps,
      edits,
      stampFor(call, updatedAt),
    );
    const holder = accepted.username && userIdNamed(call.state, accepted.username);
    if (holder && holder !== call.userId) throw new Refusal('invalid', { username: 'usernameTaken' });
    Object.assign(user.profile, accepted);
    user.stamps = stamps;
    return { ...profileFor(call), lostFields };
  },

  reportPurchase({ body }, call) {
    const buyerId = call.state.purchases.get(body.receipt);
    if (buyerId !== call.userId) throw new Refusal(buyerId ? 'purchase_other_account' : 'purchase_invalid');
    subscribe(found(call.state.users.get(buyerId)));
    return profileFor(call);
  },
} satisfies Partial<Handlers>;
