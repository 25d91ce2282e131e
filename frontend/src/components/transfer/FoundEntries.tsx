import { summariseImport, type ImportEntry } from '@odomark/core';
import { useMemo, type ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { CATEGORY_LOOKS } from '../../theme';
import { FieldFrame, FormSection } from '../form';
import { FigureTile, Row, RowGroup, TileGrid } from '../ui';
import { SampleEntry } from './SampleEntry';

interface FoundEntriesProps {
  entries: readonly ImportEntry[];
}

const SAMPLE_ENTRIES = 3;

/** Figures that the user can hold against the app that the file came from. */
export function FoundEntries({ entries }: FoundEntriesProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { fills, fuelCost, otherCost, consumption, days } = useMemo(
    () => summariseImport(entries),
    [entries],
  );
  if (entries.length === 0) return null;
  return (
    <FormSection title={t('transfer.preview.title')}>
      <TileGrid>
        <FigureTile
          {...CATEGORY_LOOKS.fuel}
          label={t('transfer.preview.fills')}
          value={format.number(fills)}
          note={fills > 0 ? format.moneyList(fuelCost) : undefined}
        />
        <FigureTile
          icon="receipt-outline"
          tone="blue"
          label={t('transfer.preview.others')}
          value={format.number(entries.length - fills)}
          note={otherCost.length > 0 ? format.moneyList(otherCost) : undefined}
        />
      </TileGrid>
      {days && (
        <RowGroup>
          <Row
            label={t('transfer.preview.period')}
            value={`${format.day(days.from)} – ${format.day(days.to)}`}
          />
          {consumption.map(({ unit, per100Km }) => (
            <Row
              key={unit}
              label={t('transfer.preview.consumption')}
              value={format.economy(per100Km, unit).text}
            />
          ))}
        </RowGroup>
      )}
      <FieldFrame label={t('transfer.preview.first')}>
        <RowGroup>
          {entries.slice(0, SAMPLE_ENTRIES).map((entry, index) => (
            <SampleEntry key={index} entry={entry} />
          ))}
        </RowGroup>
      </FieldFrame>
    </FormSection>
  );
}
