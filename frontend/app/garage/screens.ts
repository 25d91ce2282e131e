import type { ScreenSet } from '../navigation/screenSet';
import { DocumentScreen } from './DocumentScreen';
import { ExpenseScreen } from './ExpenseScreen';
import { GarageScreen } from './GarageScreen';
import { MaintenanceScreen } from './MaintenanceScreen';
import { VehicleFormScreen } from './VehicleFormScreen';
import { VehicleScreen } from './VehicleScreen';

export const garageScreens = {
  Garage: GarageScreen,
  Vehicle: VehicleScreen,
  VehicleForm: VehicleFormScreen,
  ExpenseForm: ExpenseScreen,
  MaintenanceForm: MaintenanceScreen,
  DocumentForm: DocumentScreen,
} satisfies ScreenSet;
