import type { ImportEntry } from '@odomark/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { CATEGORY_LOOKS } from '../../theme';
import { Row } from '../ui';
import { CONTENT_ICONS } from './contentIcons';
import { detailLine } from './detailLine';

interface SampleEntryProps {
  entry: ImportEntry;
}

export function SampleEntry({ entry: { kind, fields } }: SampleEntryProps): ReactElement {
  const t = useT();
  const format = useFormat();
  if (kind === 'documents') {
    const label = t(`common.documentType.${fields.type}`);
    return (
      <Row
        icon={CONTENT_ICONS.documents}
        label={label}
        value={format.day(fields.expiryDate)}
        hint={fields.provider ?? undefined}
      />
    );
  }

  const details = [format.day(fields.date)];
  if (fields.odometerKm !== null) details.push(format.odometer(fields.odometerKm).text);
  if (kind === 'maintenance') {
    const { type, cost, currency } = fields;
    const value = cost && currency ? format.money(cost, currency) : undefined;
    return (
      <Row
        icon={CONTENT_ICONS.maintenance}
        label={t(`common.maintenanceType.${type}`)}
        value={value}
        hint={detailLine(details)}
      />
    );
  }

  const { category, amount, currency, quantity, quantityUnit } = fields;
  if (quantity && quantityUnit) details.push(format.quantity(quantity, quantityUnit).text);
  return (
    <Row
      {...CATEGORY_LOOKS[category]}
      label={t(`common.expenseCategory.${category}`)}
      value={format.money(amount, currency)}
      hint={detailLine(details)}
    />
  );
}
