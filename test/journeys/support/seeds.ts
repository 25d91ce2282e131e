import { randomUUID } from 'node:crypto';
import {
  cleanTrack,
  DAY_MS,
  encodeTrack,
  localDay,
  plusDays,
  type EndpointName,
  type EndpointReply,
  type Fix,
  type Membership,
} from '@odomark/core';
import { generateDrive } from '../../../dev/drives';
import type { TestUser } from '../../support';

function put<Name extends Extract<EndpointName, `put${string}`>>(user: TestUser, name: Name, fields: object) {
  const input = { params: { id: randomUUID() }, body: { updatedAt: new Date().toISOString(), ...fields } };
  return user.call<EndpointName>(name, input) as Promise<EndpointReply<Name>>;
}

export function seedVehicle(user: TestUser, fields = {}) {
  return put(user, 'putVehicle', {
    kind: 'car',
    name: 'Golf',
    make: 'Volkswagen',
    fuelType: 'petrol',
    ...fields,
  });
}

export function seedExpense(user: TestUser, vehicleId: string, fields = {}) {
  const date = localDay(Date.now());
  return put(user, 'putExpense', {
    vehicleId,
    category: 'parking',
    date,
    amount: '4.50',
    currency: 'EUR',
    ...fields,
  });
}

export function seedMaintenance(user: TestUser, vehicleId: string, fields = {}) {
  const date = localDay(Date.now());
  return put(user, 'putMaintenance', {
    vehicleId,
    type: 'service',
    date,
    description: 'Oil change',
    ...fields,
  });
}

export function seedDocument(user: TestUser, vehicleId: string, fields = {}) {
  const expiryDate = plusDays(localDay(Date.now()), 200);
  return put(user, 'putDocument', { vehicleId, type: 'insurance', expiryDate, ...fields });
}

export function seedRoute(
  user: TestUser,
  fields = {},
  fixes: Fix[] = generateDrive({ seed: 1, startAt: Date.now() - DAY_MS }),
) {
  return put(user, 'putRoute', {
    title: 'Morning drive',
    polyline: encodeTrack(cleanTrack([fixes])),
    ...fields,
  });
}

export async function seedFriends(requester: TestUser, addressee: TestUser) {
  const { id } = await requester.call('requestFriend', { body: { username: addressee.username } });
  return addressee.call('answerFriend', { params: { id }, body: { status: 'accepted' } });
}

export async function seedMember(owner: TestUser, vehicleId: string, member: TestUser, rights: Membership) {
  const body = { ...rights, username: member.username };
  const { id } = await owner.call('inviteMember', { params: { id: vehicleId }, body });
  return member.call('acceptMember', { params: { id } });
}
