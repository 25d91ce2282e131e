import { isFill, per100Km, type ConsumptionInterval, type Expense } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { CATEGORY_LOOKS } from '../../../theme';
import { Pill, Tag, Text } from '../../ui';
import { dotted } from '../dotted';
import { RecordCard } from '../records/RecordCard';

interface ExpenseCardProps {
  expense: Expense;
  /** The full-to-full stretch that this fill ends. */
  interval: ConsumptionInterval | undefined;
}

function FillMarks({ expense, interval }: ExpenseCardProps): ReactElement {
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
      {interval && unit && (
        <Pill tone="green" icon="speedometer" label={format.economy(per100Km([interval]), unit).text} />
      )}
    </>
  );
}

export function ExpenseCard({ expense, interval }: ExpenseCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, vehicleId, category, odometerKm } = expense;
  return (
    <RecordCard
      id={id}
      {...CATEGORY_LOOKS[category]}
      title={dotted(t(`common.expenseCategory.${category}`), expense.station)}
      subtitle={dotted(
        format.shortDay(expense.date),
        odometerKm !== null && format.odometer(odometerKm).text,
        expense.note,
      )}
      figure={<Text variant="subheading">{format.money(expense.amount, expense.currency)}</Text>}
      marks={
        isFill(expense) ? (
          <FillMarks expense={expense} interval={interval} />
        ) : (
          expense.maintenanceId !== null && <Tag icon="link" label={t('maintenance.title')} />
        )
      }
      onOpen={() => navigation.navigate('ExpenseForm', { vehicleId, id })}
    />
  );
}
