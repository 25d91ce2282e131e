import type { Handlers } from '../http/handler';
import { deleteAccount } from '../services/account/deleteAccount';
import { editProfile } from '../services/account/editProfile';
import { readProfile } from '../services/account/profile';

export const profileHandlers = {
  getProfile: (_input, { db, services, userId }) => readProfile(db, services.settings, userId),
  editProfile: ({ body }, call) => editProfile(call, body),
  deleteAccount: (_input, { db, userId }) => deleteAccount(db, userId),
} satisfies Handlers;
