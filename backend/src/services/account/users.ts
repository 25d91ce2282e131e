import { randomInt, randomUUID } from 'node:crypto';
import { Refusal, givenUsername } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { UserEntity, type User } from '../../entities/user';

export interface FoundAccount {
  userId: string;
  newAccount: boolean;
}

export function randomUsername(): string {
  return givenUsername(randomInt(1_000_000, 10_000_000));
}

/** The account with this verified address, which is made if there is none. */
export async function accountFor(db: EntityManager, email: string): Promise<FoundAccount> {
  const id = randomUUID();
  for (;;) {
    const user = await db.findOneBy(UserEntity, { email });
    if (user) return { userId: user.id, newAccount: user.id === id };
    // Nothing is inserted if the name is taken, or if another request has just made the account.
    const values = { id, email, username: randomUsername() };
    await db.createQueryBuilder().insert().into(UserEntity).values(values).orIgnore().execute();
  }
}

/** Holds the user's row until the transaction ends. Rows that refer to it can still be written. */
export async function lockUser(db: EntityManager, id: string): Promise<User> {
  const user = await db.findOne(UserEntity, { where: { id }, lock: { mode: 'for_no_key_update' } });
  if (!user) throw new Refusal('unauthorized');
  return user;
}
