import { lastOfEachJob } from '@odomark/core';
import type { ReactElement } from 'react';
import { describeMaintenance } from '../../src/components/garage/maintenance/describeMaintenance';
import { MaintenanceForm } from '../../src/components/garage/maintenance/MaintenanceForm';
import { blankMaintenance } from '../../src/components/garage/maintenance/maintenanceValues';
import { VehicleRecord } from '../../src/components/garage/records/VehicleRecord';
import { useLoaded, useRecords } from '../../src/store/entries';
import type { ScreenProps } from '../navigation/params';

export function MaintenanceScreen({ route: { params } }: ScreenProps<'MaintenanceForm'>): ReactElement {
  const records = useRecords('maintenance', params.vehicleId);
  const previous = lastOfEachJob(records).find(({ id }) => id === params.repeatOfId);
  // The form offers the currency of the last expense.
  const ready = useLoaded('expenses');
  return (
    <VehicleRecord
      kind="maintenance"
      params={params}
      ready={ready}
      blank={(vehicle) => blankMaintenance(vehicle, previous)}
      describe={describeMaintenance}
      Form={MaintenanceForm}
    />
  );
}
