import { authHandlers } from './auth';
import { photoHandlers } from './photos';
import { profileHandlers } from './profile';
import { purchaseHandlers } from './purchases';
import { statusHandlers } from './status';

export const accountHandlers = {
  ...statusHandlers,
  ...authHandlers,
  ...profileHandlers,
  ...photoHandlers,
  ...purchaseHandlers,
};
