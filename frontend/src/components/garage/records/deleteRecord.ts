import type { EntryRows, RecordKind } from '@odomark/core';
import { t } from '../../../i18n';
import { deleteEntry } from '../../../store/entries';
import { confirm } from '../../ui';

const CONSEQUENCES: { [Kind in RecordKind]: (record: EntryRows[Kind]) => string } = {
  expenses: ({ maintenanceId }) => t(maintenanceId ? 'expenses.deleteLinked' : 'garage.record.final'),
  maintenance: ({ expenseId }) => t(expenseId ? 'maintenance.deleteLinked' : 'garage.record.final'),
  documents: () => t('documents.deleteMessage'),
};

/** Asks first, saying what else changes. Resolves to whether the record was deleted. */
export async function deleteRecord<Kind extends RecordKind>(
  kind: Kind,
  record: EntryRows[Kind],
): Promise<boolean> {
  const area: RecordKind = kind;
  const sure = await confirm({
    title: t(`${area}.deleteTitle`),
    message: CONSEQUENCES[kind](record),
    confirmLabel: t('common.delete'),
    destructive: true,
  });
  if (sure) await deleteEntry(kind, record.id);
  return sure;
}
