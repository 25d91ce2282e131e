import { RECORDS_ACCESS, type Membership } from '@odomark/core';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useT } from '../../i18n';
import { ChoiceField, SwitchField } from '../form';

interface RightsFieldsProps<Values extends Membership> {
  control: Control<Values>;
}

export function RightsFields<Values extends Membership>({
  control,
}: RightsFieldsProps<Values>): ReactElement {
  const t = useT();
  return (
    <>
      <SwitchField
        control={control}
        name={'canRoute' as FieldPath<Values>}
        label={t('members.routesAccess')}
        hint={t('members.routesHint')}
      />
      <ChoiceField
        control={control}
        name={'recordsAccess' as FieldPath<Values>}
        label={t('members.recordsAccess')}
        hint={t('members.recordsHint')}
        options={RECORDS_ACCESS.map((value) => ({ value, label: t(`common.recordsAccess.${value}`) }))}
      />
    </>
  );
}
