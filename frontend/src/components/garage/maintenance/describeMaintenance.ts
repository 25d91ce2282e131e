import type { MaintenanceRecord } from '@odomark/core';
import type { Format } from '../../../format';
import { dotted } from '../../../format/words';
import type { Translate } from '../../../i18n';
import type { Detail } from '../records/RecordDetails';

export function repeatText(
  { repeatKm, repeatMonths }: MaintenanceRecord,
  t: Translate,
  format: Format,
): string {
  return dotted(
    repeatKm !== null && format.odometer(repeatKm).text,
    repeatMonths !== null && t('maintenance.months', { count: repeatMonths }),
  );
}

export function describeMaintenance(record: MaintenanceRecord, t: Translate, format: Format): Detail[] {
  const { odometerKm, cost, currency } = record;
  return [
    [t('garage.record.type'), t(`common.maintenanceType.${record.type}`)],
    [t('garage.record.date'), format.day(record.date)],
    [t('garage.field.odometer'), odometerKm !== null && format.odometer(odometerKm).text],
    [t('maintenance.field.description'), record.description],
    [t('maintenance.field.workshop'), record.workshop],
    [t('maintenance.field.cost'), cost && currency && format.money(cost, currency)],
    [t('maintenance.section.repeat'), repeatText(record, t, format)],
  ];
}
