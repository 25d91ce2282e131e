import type { Friendship, Member, Plan, Profile, ProfileFields, UserSummary } from '@odomark/core';
import * as actions from '../sync/actions/profile';
import { NONE, useEngine, useLive, withEngine } from './live';

export function getProfile(): Profile | null {
  return useLive.getState().engine?.view.state.profile ?? null;
}

export function useProfile(): Profile | null {
  return useLive(getProfile);
}

/** The plan in force: free once a subscription has run out. */
export function getPlan(): Plan {
  return useLive.getState().engine?.view.state.plan ?? 'free';
}

export function usePlan(): Plan {
  return useLive(getPlan);
}

export function editProfile(
  fields: Partial<ProfileFields>,
  options: { attentionId?: string } = {},
): Promise<void> {
  return withEngine((engine) => actions.editProfile(engine, fields, options.attentionId));
}

export function useMembers(): readonly Member[] {
  return useEngine<readonly Member[]>(({ view }) => view.state.members, NONE);
}

export function useFriendships(): readonly Friendship[] {
  return useEngine<readonly Friendship[]>(({ view }) => view.state.friendships, NONE);
}

export function useBlocked(): readonly UserSummary[] {
  return useEngine<readonly UserSummary[]>(({ view }) => view.state.blocked, NONE);
}
