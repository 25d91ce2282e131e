import { batchHandlers } from './batch';
import { changeHandlers } from './changes';
import { driveHandlers } from './drives';
import { friendshipHandlers } from './friendships';
import { memberHandlers } from './members';
import { peopleHandlers } from './people';
import { vehicleRecordHandlers } from './records';
import { vehicleHandlers } from './vehicles';

export const recordHandlers = {
  ...vehicleHandlers,
  ...vehicleRecordHandlers,
  ...driveHandlers,
  ...changeHandlers,
  ...batchHandlers,
  ...peopleHandlers,
  ...friendshipHandlers,
  ...memberHandlers,
};
