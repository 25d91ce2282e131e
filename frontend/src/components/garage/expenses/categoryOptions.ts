import type { ExpenseCategory } from '@odomark/core';
import type { Translate } from '../../../i18n';
import { CATEGORY_LOOKS } from '../../../theme';
import type { Option } from '../../ui';

export function categoryOptions(
  categories: readonly ExpenseCategory[],
  t: Translate,
): Option<ExpenseCategory>[] {
  return categories.map((value) => ({
    value,
    label: t(`common.expenseCategory.${value}`),
    icon: CATEGORY_LOOKS[value].icon,
  }));
}
