import type { ReactElement } from 'react';
import { vehicleOption } from '../../src/components/form';
import { Dashboard } from '../../src/components/record/Dashboard';
import { DriveNotices } from '../../src/components/record/DriveNotices';
import { PermissionHelp } from '../../src/components/record/PermissionHelp';
import { RecordButtons } from '../../src/components/record/RecordButtons';
import { Chips, EmptyState, Screen, SkeletonList } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { openRecording, useDrive, useLocationPermission, useRecording } from '../../src/recording';
import { useProfile } from '../../src/store/account';
import { useRoutes } from '../../src/store/entries';
import { useFirstPullDone } from '../../src/store/syncStatus';
import { useVehicle, useVehiclesThatAllow } from '../../src/store/vehicles';
import type { TabScreenProps } from '../navigation/screenSet';

export function RecordScreen({ navigation, route: { params } }: TabScreenProps<'Record'>): ReactElement {
  const t = useT();
  const userId = useProfile()?.id;
  const isOpened = useRecording((state) => state.openedFor === userId);
  const isUnreadable = useRecording((state) => state.isUnreadable);
  const isPulled = useFirstPullDone();
  const { permission, request } = useLocationPermission();
  const hasDrive = useDrive(() => true) !== null;
  const driven = useVehicle(useDrive((drive) => drive.vehicleId));

  const vehicles = useVehiclesThatAllow('recordRoute');
  const preferred = [params?.vehicleId, useRoutes()[0]?.vehicleId];
  const chosenId = preferred.find((id) => vehicles.some((vehicle) => vehicle.id === id)) ?? vehicles[0]?.id;

  const permissionHelp = permission !== null && permission !== 'granted' && (
    <PermissionHelp permission={permission} onRequest={request} compact={hasDrive} />
  );

  /** Whatever stands between the user and a new drive. */
  function obstacle(): ReactElement | false {
    if (isUnreadable && userId) {
      const retry = { label: t('common.retry'), onPress: () => openRecording(userId) };
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title={t('record.unreadable.title')}
          message={t('record.unreadable.message')}
          action={retry}
        />
      );
    }
    if (!isOpened || permission === null || (!chosenId && !isPulled))
      return <SkeletonList count={3} height={140} />;
    if (chosenId || (permissionHelp && permission !== 'unasked')) return permissionHelp;
    const add = { label: t('record.noVehicle.action'), onPress: () => navigation.navigate('VehicleForm') };
    return (
      <EmptyState
        icon="car-sport-outline"
        title={t('record.noVehicle.title')}
        message={t('record.noVehicle.message')}
        action={add}
      />
    );
  }

  const selector = !hasDrive && chosenId !== undefined && (
    <Chips
      label={t('record.vehicle')}
      options={vehicles.map(vehicleOption)}
      value={chosenId}
      onChange={(vehicleId) => navigation.setParams({ vehicleId })}
    />
  );

  return (
    <Screen
      title={t('common.tabs.Record')}
      subtitle={driven?.name}
      top={selector}
      footer={
        <RecordButtons vehicleId={isOpened ? chosenId : undefined} hasPermission={permission === 'granted'} />
      }
    >
      <DriveNotices />
      {hasDrive && permissionHelp}
      {(!hasDrive && obstacle()) || <Dashboard />}
    </Screen>
  );
}
