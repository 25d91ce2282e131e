import type { Vehicle } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useT } from '../../../i18n';
import { deleteEntry, saveEntry } from '../../../store/entries';
import { useMay } from '../../../store/vehicles';
import { LeaveVehicle } from '../../members/LeaveVehicle';
import { Button, Row, RowGroup, Section } from '../../ui';
import { confirmVehicleDeletion } from './confirmVehicleDeletion';

interface VehicleActionsProps {
  vehicle: Vehicle;
}

export function VehicleActions({ vehicle }: VehicleActionsProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const mayRead = useMay(vehicle, 'readRecords');
  const mayWrite = useMay(vehicle, 'writeRecords');
  const mayEdit = useMay(vehicle, 'edit');
  const mayRestrict = useMay(vehicle, 'restrict');
  const mayShare = useMay(vehicle, 'invite');
  const mayDelete = useMay(vehicle, 'delete');
  const vehicleId = vehicle.id;

  async function remove(): Promise<void> {
    if (!(await confirmVehicleDeletion(vehicle))) return;
    navigation.navigate('Tabs', { screen: 'Garage' }, { pop: true });
    await deleteEntry('vehicles', vehicleId);
  }

  return (
    <Section title={t('garage.section.manage')}>
      <RowGroup>
        <Row
          icon="map"
          label={t('garage.link.routes')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Routes', params: { vehicleId } }, { pop: true })
          }
        />
        {mayShare && (
          <Row
            icon="people"
            label={t('garage.link.share')}
            onPress={() => navigation.navigate('Vehicle', { id: vehicleId, tab: 'members' })}
          />
        )}
        {mayRead && (
          <Row
            icon="share"
            label={t('garage.link.export')}
            onPress={() => navigation.navigate('Export', { vehicleId })}
          />
        )}
        {mayWrite && (
          <Row
            icon="download"
            label={t('garage.link.import')}
            onPress={() => navigation.navigate('Import', { vehicleId })}
          />
        )}
        {mayRestrict && !mayEdit && vehicle.profileVisibility !== 'private' && (
          <Row
            icon="lock-closed"
            label={t('garage.link.makePrivate')}
            onPress={() => saveEntry('vehicles', vehicleId, { profileVisibility: 'private' })}
          />
        )}
      </RowGroup>
      {mayDelete && (
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label={t('garage.deletion.action')}
          onPress={remove}
        />
      )}
      <LeaveVehicle vehicle={vehicle} />
    </Section>
  );
}
