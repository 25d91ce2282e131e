import type { Handlers } from '../http/handler';
import { readGarage, readVehicle } from '../services/entries/readVehicles';
import { writeVehicle } from '../services/entries/writeVehicle';
import { entryWrites } from './entryWrites';

const writes = entryWrites('vehicles', writeVehicle);

export const vehicleHandlers = {
  putVehicle: writes.put,
  editVehicle: writes.edit,
  deleteVehicle: writes.remove,
  getVehicle: ({ params }, { db, userId }) => readVehicle(db, userId, params.id),
  listVehicles: async (_input, { db, userId }) => ({ items: await readGarage(db, userId), cursor: null }),
} satisfies Handlers;
