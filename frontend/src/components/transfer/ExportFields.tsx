import { EXPORT_CONTENTS, PLAN_LIMITS } from '@odomark/core';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useT } from '../../i18n';
import { usePlan } from '../../store/account';
import { useVehicles } from '../../store/vehicles';
import {
  ChoiceField,
  Choices,
  DateField,
  FieldFrame,
  FormSection,
  SelectField,
  vehicleOption,
} from '../form';
import { showUpgradePrompt } from '../ui';
import { CONTENT_ICONS } from './contentIcons';
import { ALL_VEHICLES, EXPORT_PERIODS, type ExportValues } from './exportForm';

interface ExportFieldsProps {
  form: UseFormReturn<ExportValues>;
}

export function ExportFields({ form: { control, setValue } }: ExportFieldsProps): ReactElement {
  const t = useT();
  const vehicles = useVehicles();
  const { excelExport } = PLAN_LIMITS[usePlan()];
  const [period, format, contents] = useWatch({ control, name: ['period', 'format', 'contents'] });

  function chooseFormat(chosen: ExportValues['format']): void {
    if (chosen === 'excel' && !excelExport) showUpgradePrompt('excel_limit');
    else setValue('format', chosen);
  }

  return (
    <>
      <FormSection title={t('transfer.export.scope')}>
        <SelectField
          control={control}
          name="vehicle"
          label={t('transfer.vehicle')}
          options={[
            { value: ALL_VEHICLES, label: t('transfer.export.allVehicles'), icon: 'albums-outline' },
            ...vehicles.map(vehicleOption),
          ]}
        />
        <ChoiceField
          control={control}
          name="period"
          label={t('transfer.export.period')}
          options={EXPORT_PERIODS.map((value) => ({ value, label: t(`transfer.export.periods.${value}`) }))}
        />
        {period === 'custom' && (
          <>
            <DateField control={control} name="from" label={t('transfer.export.from')} optional />
            <DateField control={control} name="to" label={t('transfer.export.to')} optional />
          </>
        )}
      </FormSection>
      <FormSection title={t('transfer.export.file')}>
        <FieldFrame label={t('transfer.export.format')} hint={t(`transfer.export.formatHints.${format}`)}>
          <Choices
            label={t('transfer.export.format')}
            options={[
              { value: 'csv', label: t('transfer.export.formats.csv'), icon: 'document-text-outline' },
              {
                value: 'excel',
                label: t('transfer.export.formats.excel'),
                icon: excelExport ? 'grid-outline' : 'lock-closed',
              },
            ]}
            value={format}
            onChange={chooseFormat}
          />
        </FieldFrame>
        {format === 'csv' && (
          <ChoiceField
            control={control}
            name="contents"
            label={t('transfer.export.contents')}
            hint={contents === 'routes' ? t('transfer.export.routesHint') : undefined}
            options={EXPORT_CONTENTS.map((value) => ({
              value,
              label: t(`transfer.contents.${value}`),
              icon: CONTENT_ICONS[value],
            }))}
          />
        )}
      </FormSection>
    </>
  );
}
