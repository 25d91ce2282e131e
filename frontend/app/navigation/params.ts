import type { ExpenseCategory } from '@odomark/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Record: { vehicleId?: string } | undefined;
  Routes: { vehicleId?: string } | undefined;
  Garage: undefined;
  Profile: undefined;
};

export type VehicleTab = 'overview' | 'expenses' | 'maintenance' | 'documents' | 'stats' | 'members';

/** `attentionId` opens a form on a refused write, to correct it. */
interface RecordFormParams {
  vehicleId: string;
  id?: string;
  attentionId?: string;
}

export type StackParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SaveRoute: undefined;
  RouteDetail: { id: string };
  RouteForm: { id: string; attentionId?: string };
  RoutePreview: { id: string };
  SharedRoute: { id: string };
  VehicleForm: { id?: string; attentionId?: string } | undefined;
  Vehicle: { id: string; tab?: VehicleTab };
  VehicleProfile: { id: string };
  ExpenseForm: RecordFormParams & { category?: ExpenseCategory };
  MaintenanceForm: RecordFormParams & { repeatOfId?: string };
  DocumentForm: RecordFormParams & { renew?: boolean };
  Friends: undefined;
  User: { id: string };
  Invite: { code: string };
  Units: undefined;
  Subscription: undefined;
  NeedsAttention: undefined;
  DeleteAccount: undefined;
  Export: { vehicleId?: string } | undefined;
  Import: { vehicleId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// Types `useNavigation()` everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own hook for this
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it merges with the library's
    interface RootParamList extends StackParams {}
  }
}
