import { IMPORT_FIELDS, type ImportColumns, type ImportField, type ImportTable } from '@odomark/core';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { FormSection } from '../form';
import { chooseOption, Row, RowGroup, Text, type Option } from '../ui';

interface ColumnMappingProps {
  table: ImportTable;
  onChange(columns: ImportColumns): void;
}

const IGNORED = 'ignored';
const SAMPLE_ROWS = 50;
const SAMPLE_LENGTH = 30;
const MOST_COLUMNS = 100;

export function ColumnMapping({
  table: { header, rows, columns },
  onChange,
}: ColumnMappingProps): ReactElement {
  const t = useT();
  const options: Option<ImportField | typeof IGNORED>[] = [
    { value: IGNORED, label: t('transfer.columns.ignored') },
    ...IMPORT_FIELDS.map((value) => ({ value, label: t(`transfer.columns.fields.${value}`) })),
  ];
  const listed = header.slice(0, MOST_COLUMNS).flatMap((heading, column) => {
    const sample = rows.slice(0, SAMPLE_ROWS).find(({ cells }) => cells[column])?.cells[column];
    const title = heading || t('transfer.columns.unnamed', { number: column + 1 });
    const field = IMPORT_FIELDS.find((name) => columns[name] === column);
    return heading || sample ? [{ column, title, field, sample: sample?.slice(0, SAMPLE_LENGTH) }] : [];
  });

  async function remap({ column, title, field }: (typeof listed)[number]): Promise<void> {
    const chosen = await chooseOption({ title, options, value: field ?? IGNORED });
    if (chosen === null) return;
    const others = Object.fromEntries(Object.entries(columns).filter(([, other]) => other !== column));
    onChange(chosen === IGNORED ? others : { ...others, [chosen]: column });
  }

  return (
    <FormSection title={t('transfer.columns.title')}>
      <Text variant="small" color="muted">
        {t('transfer.columns.hint')}
      </Text>
      <RowGroup>
        {listed.map((item) => (
          <Row
            key={item.column}
            icon={item.field ? 'checkmark' : 'remove'}
            tone={item.field ? 'green' : 'neutral'}
            label={item.title}
            hint={item.sample}
            value={t(item.field ? `transfer.columns.fields.${item.field}` : 'transfer.columns.ignored')}
            onPress={() => remap(item)}
          />
        ))}
      </RowGroup>
    </FormSection>
  );
}
