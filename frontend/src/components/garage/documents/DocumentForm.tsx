import { DOCUMENT_TYPES, type DocumentFields } from '@odomark/core';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormat } from '../../../format';
import { useToday } from '../../../hooks/useToday';
import { useT } from '../../../i18n';
import { askForReminders, useReminderPermission } from '../../../reminders';
import { ChoiceField, DateField, TextField } from '../../form';
import { showFailure } from '../../ui';
import type { DraftProps } from '../records/draft';
import { RecordForm } from '../records/RecordForm';
import { toDocumentFields, toDocumentValues } from './documentValues';
import { LeadTimesField } from './LeadTimesField';
import { DOCUMENT_LOOKS } from './looks';
import { RenewalNotice } from './RenewalNotice';
import { TooLateNotice } from './TooLateNotice';

// The system's question comes when its reason is plain: just after the user has chosen lead times.
function askIfNeeded({ reminderDaysBefore }: DocumentFields): void {
  const { permission } = useReminderPermission.getState();
  if (reminderDaysBefore.length > 0 && permission === 'unasked') askForReminders().catch(showFailure);
}

export function DocumentForm({ draft }: DraftProps<'documents'>): ReactElement {
  const { fields } = draft;
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const form = useForm({ defaultValues: toDocumentValues(fields) });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const types = DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`common.documentType.${value}`),
    icon: DOCUMENT_LOOKS[value].icon,
  }));

  return (
    <RecordForm
      draft={draft}
      form={form}
      title={fields.previousId ? t('documents.renewTitle') : undefined}
      toFields={(values) => toDocumentFields(values, fields, format)}
      afterSave={askIfNeeded}
    >
      <RenewalNotice draft={draft} />
      <ChoiceField control={control} name="type" label={t('garage.record.type')} options={types} />
      <TextField
        control={control}
        name="provider"
        label={t(type === 'other' ? 'documents.field.name' : 'documents.field.provider')}
        autoCapitalize="words"
        optional
      />
      <TextField
        control={control}
        name="number"
        label={t('documents.field.number')}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
      <DateField
        control={control}
        name="startDate"
        label={t('documents.field.startDate')}
        latest={today}
        optional
      />
      <DateField control={control} name="expiryDate" label={t('documents.field.expiryDate')} />
      <TooLateNotice control={control} />
      <LeadTimesField control={control} />
    </RecordForm>
  );
}
