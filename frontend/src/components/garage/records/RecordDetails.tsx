import type { EntryRows, RecordKind, Vehicle } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormat, type Format } from '../../../format';
import { useT, type Translate } from '../../../i18n';
import { useMay } from '../../../store/vehicles';
import { Button, Row, RowGroup, Screen } from '../../ui';
import { deleteRecord } from './deleteRecord';

/** A record as labelled lines. Lines with no value are left out. */
export type Describe<Kind extends RecordKind> = (
  record: EntryRows[Kind],
  t: Translate,
  format: Format,
) => Detail[];
export type Detail = [label: string, value: string | null | false];

interface RecordDetailsProps<Kind extends RecordKind> {
  kind: Kind;
  vehicle: Vehicle;
  record: EntryRows[Kind];
  describe: Describe<Kind>;
}

export function RecordDetails<Kind extends RecordKind>({
  kind,
  vehicle,
  record,
  describe,
}: RecordDetailsProps<Kind>): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const mayDelete = useMay(vehicle, 'deleteRecords');
  const area: RecordKind = kind;

  async function remove(): Promise<void> {
    if (await deleteRecord(kind, record)) navigation.goBack();
  }

  return (
    <Screen back title={t(`${area}.title`)} subtitle={vehicle.name}>
      <RowGroup>
        {describe(record, t, format).map(
          ([label, value]) => value && <Row key={label} label={label} value={value} />,
        )}
      </RowGroup>
      {mayDelete && (
        <Button variant="dangerOutline" icon="trash-outline" label={t('common.delete')} onPress={remove} />
      )}
    </Screen>
  );
}
