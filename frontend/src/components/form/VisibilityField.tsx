import { VISIBILITIES, type Visibility } from '@odomark/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useT, type Translate } from '../../i18n';
import { VISIBILITY_LOOKS } from '../../theme';
import type { Option } from '../ui';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './useField';

export function visibilityOptions(t: Translate): Option<Visibility>[] {
  return VISIBILITIES.map((value) => ({
    value,
    label: t(`common.visibility.${value}`),
    hint: t(`common.visibilityHint.${value}`),
    icon: VISIBILITY_LOOKS[value].icon,
  }));
}

export function VisibilityField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactElement {
  const t = useT();
  return <ChoiceField label={t('common.visibilityLabel')} options={visibilityOptions(t)} {...props} />;
}
