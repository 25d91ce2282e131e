import type { Handlers } from '../http/handler';
import { authHandlers } from './auth';
import { batchHandlers } from './batch';
import { changeHandlers } from './changes';
import { driveHandlers } from './drives';
import { friendshipHandlers } from './friendships';
import { memberHandlers } from './members';
import { peopleHandlers } from './people';
import { photoHandlers } from './photos';
import { profileHandlers } from './profile';
import { purchaseHandlers } from './purchases';
import { recordHandlers } from './records';
import { statusHandlers } from './status';
import { vehicleHandlers } from './vehicles';

export const handlers = {
  ...statusHandlers,
  ...authHandlers,
  ...profileHandlers,
  ...photoHandlers,
  ...purchaseHandlers,
  ...vehicleHandlers,
  ...recordHandlers,
  ...driveHandlers,
  ...changeHandlers,
  ...batchHandlers,
  ...peopleHandlers,
  ...friendshipHandlers,
  ...memberHandlers,
} satisfies Required<Handlers>;
