import { authHandlers } from './auth';
import { profileHandlers } from './profile';
import { statusHandlers } from './status';

export const accountHandlers = { ...statusHandlers, ...authHandlers, ...profileHandlers };
