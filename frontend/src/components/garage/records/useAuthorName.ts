import type { Expense } from '@odomark/core';
import { useMembers, useProfile } from '../../../store/account';

/** Who logged a record, if that was someone else who still shares a vehicle with the user. */
export function useAuthorName({ createdBy }: Pick<Expense, 'createdBy'>): string | undefined {
  const members = useMembers();
  const ownId = useProfile()?.id;
  if (createdBy === ownId) return undefined;
  return members.flatMap(({ owner, user }) => [owner, user]).find((person) => person?.id === createdBy)
    ?.username;
}
