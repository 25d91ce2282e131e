import {
  servedInviteCode,
  servedToViewer,
  servedVehicle,
  withOdometer,
  withVehicleAsSeen,
  type Account,
  type Friendship,
  type Member,
  type Profile,
  type Route,
  type RouteDetail,
  type StoredFriendship,
  type StoredMember,
  type Vehicle,
} from '@odomark/core';
import { found, friendshipsOf, membersOf, ownerIdOf, planOf, rowOf, rowsOf, summaryOf } from './lookups';
import { hasRight, standingOn } from './standings';
import type { Call } from './state';

export function profileFor({ state, userId }: Call): Profile {
  return { ...found(state.users.get(userId)).profile, plan: planOf(state, userId) };
}

export function vehicleFor(call: Call, vehicle: Vehicle): Vehicle {
  const { state } = call;
  const records = [...rowsOf(state, 'expenses', vehicle.id), ...rowsOf(state, 'maintenance', vehicle.id)];
  const current = { ...withOdometer(vehicle, records), owner: summaryOf(state, vehicle.ownerId) };
  return servedVehicle(current, found(standingOn(call, 'vehicles', vehicle.id)));
}

export function routeFor(call: Call, route: Route): RouteDetail {
  const { state, userId } = call;
  const { polyline, view, likerIds } = found(state.tracks.get(route.id));
  const onVehicle = standingOn(call, 'vehicles', route.vehicleId) ?? null;
  const shared = {
    ...route,
    author: summaryOf(state, route.userId),
    vehicleName: rowOf(state, 'vehicles', route.vehicleId)?.name ?? null,
    likeCount: likerIds.size,
    liked: likerIds.has(userId),
  };
  return hasRight(call, 'viewRawTrack', 'routes', route.id)
    ? withVehicleAsSeen({ ...shared, polyline }, onVehicle)
    : servedToViewer({ ...shared, ...view }, onVehicle);
}

export function memberFor({ state }: Call, member: StoredMember): Member {
  const vehicle = found(rowOf(state, 'vehicles', member.vehicleId));
  const inviteCode = servedInviteCode(member);
  return {
    ...member,
    vehicleName: vehicle.name,
    owner: summaryOf(state, vehicle.ownerId),
    user: member.userId ? summaryOf(state, member.userId) : null,
    inviteCode,
    inviteUrl: inviteCode && `odomark://invite/${inviteCode}`,
  };
}

export function friendshipFor({ state, userId }: Call, friendship: StoredFriendship): Friendship {
  const { requesterId, addresseeId } = friendship;
  return { ...friendship, user: summaryOf(state, requesterId === userId ? addresseeId : requesterId) };
}

export function accountFor(call: Call): Account {
  const { state, userId } = call;
  return {
    profile: profileFor(call),
    vehicles: rowsOf(state, 'vehicles')
      .filter(({ id }) => hasRight(call, 'viewPlate', 'vehicles', id))
      .map((vehicle) => vehicleFor(call, vehicle)),
    members: membersOf(state)
      .filter((member) => [member.userId, ownerIdOf(state, member)].includes(userId))
      .map((member) => memberFor(call, member)),
    friendships: friendshipsOf(state, userId)
      .filter(({ status }) => status !== 'declined')
      .map((friendship) => friendshipFor(call, friendship)),
    blocked: [...found(state.users.get(userId)).blockedIds].map((id) => summaryOf(state, id)),
  };
}
