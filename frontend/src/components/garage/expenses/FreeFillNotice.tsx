import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useT } from '../../../i18n';
import { Banner } from '../../ui';
import type { ExpenseValues } from './expenseValues';
import type { FillCategory } from './fills';

interface FreeFillNoticeProps {
  control: Control<ExpenseValues>;
  category: FillCategory;
}

const ZERO = /^0+[.,]?0*$/;

/** An expense cannot cost nothing, and a free fill that is simply left out would lower the consumption. */
export function FreeFillNotice({ control, category }: FreeFillNoticeProps): ReactElement | null {
  const t = useT();
  const amount = useWatch({ control, name: 'amount' });
  const { errors } = useFormState({ control, name: 'amount' });
  if (!errors.amount || !ZERO.test(amount.trim())) return null;
  return (
    <Banner tone="blue" message={t('expenses.freeFill', { missed: t(`expenses.${category}.missed`) })} />
  );
}
