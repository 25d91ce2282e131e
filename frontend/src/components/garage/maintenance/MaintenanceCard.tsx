import type { MaintenanceRecord } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormat } from '../../../format';
import { dotted } from '../../../format/words';
import { useT } from '../../../i18n';
import { Tag, Text } from '../../ui';
import { serviceName } from '../alerts/due';
import { RecordCard } from '../records/RecordCard';
import { repeatText } from './describeMaintenance';
import { MAINTENANCE_LOOKS } from './looks';

interface MaintenanceCardProps {
  record: MaintenanceRecord;
}

export function MaintenanceCard({ record }: MaintenanceCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, vehicleId, odometerKm, cost, currency } = record;
  const repeat = repeatText(record, t, format);
  return (
    <RecordCard
      id={id}
      {...MAINTENANCE_LOOKS[record.type]}
      title={serviceName(record, t)}
      subtitle={dotted(
        format.day(record.date),
        odometerKm !== null && format.odometer(odometerKm).text,
        record.workshop,
      )}
      figure={cost && currency ? <Text variant="subheading">{format.money(cost, currency)}</Text> : null}
      marks={repeat !== '' && <Tag icon="repeat" label={repeat} />}
      onOpen={() => navigation.navigate('MaintenanceForm', { vehicleId, id })}
    />
  );
}
