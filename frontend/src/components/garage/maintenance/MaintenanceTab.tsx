import { nextServices, type Vehicle } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useToday } from '../../../hooks/useToday';
import { useT } from '../../../i18n';
import { useRecords } from '../../../store/entries';
import { useMay } from '../../../store/vehicles';
import { ListHeading } from '../records/ListHeading';
import { RecordList } from '../records/RecordList';
import { MaintenanceCard } from './MaintenanceCard';
import { NextServiceCard } from './NextServiceCard';

interface MaintenanceTabProps {
  vehicle: Vehicle;
}

export function MaintenanceTab({ vehicle }: MaintenanceTabProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const today = useToday();
  const mayWrite = useMay(vehicle, 'writeRecords');
  const records = useRecords('maintenance', vehicle.id);
  const history = useMemo(() => [{ id: 'history', rows: records }], [records]);
  const due = useMemo(
    () => nextServices(records, vehicle.odometerKm, today),
    [records, vehicle.odometerKm, today],
  );

  return (
    <RecordList
      kind="maintenance"
      vehicle={vehicle}
      icon="construct-outline"
      groups={history}
      header={
        <>
          {due.length > 0 && <ListHeading title={t('maintenance.next')} />}
          {due.map((service) => (
            <NextServiceCard key={service.record.id} service={service} mayWrite={mayWrite} />
          ))}
        </>
      }
      renderHeading={() => <ListHeading title={t('maintenance.history')} />}
      renderRow={(record) => <MaintenanceCard record={record} />}
      onAdd={() => navigation.navigate('MaintenanceForm', { vehicleId: vehicle.id })}
    />
  );
}
