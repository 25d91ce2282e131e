import { may, servedStanding, type Action, type Vehicle } from '@odomark/core';
import type { ComponentType, ReactElement } from 'react';
import { DocumentsTab } from '../../src/components/garage/documents/DocumentsTab';
import { ExpensesTab } from '../../src/components/garage/expenses/ExpensesTab';
import { Gone } from '../../src/components/garage/Gone';
import { MaintenanceTab } from '../../src/components/garage/maintenance/MaintenanceTab';
import { OverviewTab } from '../../src/components/garage/vehicle/OverviewTab';
import { MembersTab } from '../../src/components/members/MembersTab';
import { StatsTab } from '../../src/components/stats/StatsTab';
import { IconButton, Screen, TabStrip } from '../../src/components/ui';
import { useFormat } from '../../src/format';
import { dotted } from '../../src/format/words';
import { useT } from '../../src/i18n';
import { useProfile } from '../../src/store/account';
import { useVehicle } from '../../src/store/vehicles';
import type { ScreenProps, VehicleTab } from '../navigation/params';

interface Tab {
  name: VehicleTab;
  needs: Action;
  Content: ComponentType<{ vehicle: Vehicle }>;
}

const TABS: Tab[] = [
  { name: 'overview', needs: 'view', Content: OverviewTab },
  { name: 'expenses', needs: 'readRecords', Content: ExpensesTab },
  { name: 'maintenance', needs: 'readRecords', Content: MaintenanceTab },
  { name: 'documents', needs: 'readRecords', Content: DocumentsTab },
  { name: 'stats', needs: 'readRecords', Content: StatsTab },
  { name: 'members', needs: 'manageMembers', Content: MembersTab },
];

export function VehicleScreen({ navigation, route }: ScreenProps<'Vehicle'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const profile = useProfile();
  const vehicle = useVehicle(route.params.id);
  if (!vehicle || !profile) return <Gone />;

  const standing = servedStanding(vehicle, profile.id);
  const tabs = TABS.filter(({ needs }) => may(needs, standing));
  const { name: shown = 'overview', Content = OverviewTab } =
    tabs.find(({ name }) => name === route.params.tab) ?? {};

  return (
    <Screen
      back
      scroll={false}
      title={vehicle.name}
      subtitle={dotted(
        format.odometer(vehicle.odometerKm).text,
        vehicle.readOnly && t('garage.badge.readOnly'),
      )}
      actions={
        may('edit', standing) && (
          <IconButton
            icon="create-outline"
            label={t('garage.edit')}
            onPress={() => navigation.navigate('VehicleForm', { id: vehicle.id })}
          />
        )
      }
      top={
        tabs.length > 1 && (
          <TabStrip
            label={t('garage.tabs.label')}
            options={tabs.map(({ name }) => ({ value: name, label: t(`garage.tabs.${name}`) }))}
            value={shown}
            onChange={(tab) => navigation.setParams({ tab })}
          />
        )
      }
    >
      <Content key={vehicle.id} vehicle={vehicle} />
    </Screen>
  );
}
