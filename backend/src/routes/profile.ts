import type { Handlers } from '../http/handler';
import { readProfile } from '../services/account/profile';

export const profileHandlers = {
  getProfile: (_input, { db, services, userId }) => readProfile(db, services.settings, userId),
} satisfies Handlers;
