import { idSchema } from '@odomark/core';
import { Raw, type EntityManager } from 'typeorm';
import { UserEntity, type User } from '../entities/user';

/** By id, e-mail address or username. */
export async function findUser(db: EntityManager, given: string): Promise<User> {
  const name = given.trim().toLowerCase();
  const where = idSchema.safeParse(name).success
    ? { id: name }
    : [{ email: name }, { username: Raw((column) => `lower(${column}) = :name`, { name }) }];
  const user = await db.findOneBy(UserEntity, where);
  if (!user) throw new Error(`No account matches ${given}.`);
  return user;
}
