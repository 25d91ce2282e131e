import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ExportAction } from '../../src/components/transfer/ExportAction';
import { ExportFields } from '../../src/components/transfer/ExportFields';
import { ALL_VEHICLES, type ExportValues } from '../../src/components/transfer/exportForm';
import { EmptyState, Screen } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { useLoaded, useRoutes } from '../../src/store/entries';
import { useVehicles } from '../../src/store/vehicles';
import type { ScreenProps } from '../navigation/params';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement {
  const t = useT();
  const hasNothing = useVehicles().length + useRoutes().length === 0;
  const isLoaded = useLoaded('routes');
  const form = useForm<ExportValues>({
    defaultValues: {
      vehicle: route.params?.vehicleId ?? ALL_VEHICLES,
      period: 'all',
      from: null,
      to: null,
      format: 'csv',
      contents: 'expenses',
    },
  });

  if (isLoaded && hasNothing) {
    return (
      <Screen back title={t('transfer.export.title')}>
        <EmptyState
          icon="share-outline"
          title={t('transfer.export.emptyTitle')}
          message={t('transfer.export.emptyMessage')}
          action={{
            label: t('transfer.import.addVehicle'),
            onPress: () => navigation.navigate('VehicleForm'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen back title={t('transfer.export.title')} footer={<ExportAction control={form.control} />}>
      <ExportFields form={form} />
    </Screen>
  );
}
