import type { ReactElement } from 'react';
import { GarageAlerts } from '../../src/components/garage/alerts/GarageAlerts';
import { useAlerts } from '../../src/components/garage/alerts/useAlerts';
import { VehicleGrid } from '../../src/components/garage/vehicle/VehicleGrid';
import { PendingInvitations } from '../../src/components/members/PendingInvitations';
import { Button, EmptyState, Screen, showUpgradePrompt, SkeletonList } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { useFirstPullDone } from '../../src/store/syncStatus';
import { useHasRoomForVehicle, useVehicles } from '../../src/store/vehicles';
import type { TabScreenProps } from '../navigation/screenSet';

export function GarageScreen({ navigation }: TabScreenProps<'Garage'>): ReactElement {
  const t = useT();
  const vehicles = useVehicles();
  const pulled = useFirstPullDone();
  const hasRoom = useHasRoomForVehicle();
  const isEmpty = vehicles.length === 0;
  const alerts = useAlerts();

  function add(): void {
    if (hasRoom) navigation.navigate('VehicleForm');
    else showUpgradePrompt('vehicle_limit');
  }

  return (
    <Screen
      title={t('common.tabs.Garage')}
      subtitle={isEmpty ? undefined : t('garage.count', { count: vehicles.length })}
      actions={
        !isEmpty && (
          <Button
            size="small"
            variant="tinted"
            icon="add"
            label={t('common.add')}
            accessibilityLabel={t('garage.add')}
            onPress={add}
          />
        )
      }
    >
      <PendingInvitations />
      {isEmpty && !pulled && <SkeletonList count={2} height={280} />}
      {isEmpty && pulled && (
        <EmptyState
          icon="car-sport-outline"
          title={t('garage.empty.title')}
          message={t('garage.empty.message')}
          action={{ label: t('garage.add'), icon: 'add', onPress: add }}
        />
      )}
      {!isEmpty && <VehicleGrid vehicles={vehicles} alerts={alerts} />}
      {/* Beneath the cards, which carry their count, so that they never push Fill up off the screen. */}
      <GarageAlerts alerts={alerts} />
    </Screen>
  );
}
