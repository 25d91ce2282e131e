import { isFill, type Expense } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useFormat } from '../../../format';
import { dotted } from '../../../format/words';
import { useT } from '../../../i18n';
import { CATEGORY_LOOKS } from '../../../theme';
import { Pill, Tag, Text } from '../../ui';
import { RecordCard } from '../records/RecordCard';
import { useAuthorName } from '../records/useAuthorName';

interface ExpenseCardProps {
  expense: Expense;
  /** Per 100 km, over the full-to-full stretch that this fill ends. */
  consumption: number | null;
}

function FillMarks({ expense, consumption }: ExpenseCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { amount, currency, quantity, quantityUnit: unit } = expense;
  return (
    <>
      {quantity !== null && unit && (
        <Tag
          label={dotted(
            format.quantity(quantity, unit).text,
            format.unitPrice(amount, quantity, unit, currency).text,
          )}
        />
      )}
      {!expense.fullTank && <Tag label={t('expenses.partial')} />}
      {expense.missedFill && <Tag label={t('expenses.afterMissed')} />}
      {consumption !== null && unit && (
        <Pill tone="green" icon="speedometer" label={format.economy(consumption, unit).text} />
      )}
    </>
  );
}

export const ExpenseCard = memo(function ExpenseCard({
  expense,
  consumption,
}: ExpenseCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const author = useAuthorName(expense);
  const { id, vehicleId, category, odometerKm } = expense;
  return (
    <RecordCard
      id={id}
      {...CATEGORY_LOOKS[category]}
      title={dotted(t(`common.expenseCategory.${category}`), expense.station)}
      subtitle={dotted(
        format.shortDay(expense.date),
        odometerKm !== null && format.odometer(odometerKm).text,
        author && `@${author}`,
        expense.note,
      )}
      figure={<Text variant="subheading">{format.money(expense.amount, expense.currency)}</Text>}
      marks={
        isFill(expense) ? (
          <FillMarks expense={expense} consumption={consumption} />
        ) : (
          expense.maintenanceId !== null && <Tag icon="link" label={t('maintenance.title')} />
        )
      }
      onOpen={() => navigation.navigate('ExpenseForm', { vehicleId, id })}
    />
  );
});
