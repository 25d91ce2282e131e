import type { Vehicle } from '@odomark/core';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../format';
import { useSettled } from '../../../hooks/useSettled';
import { useToday } from '../../../hooks/useToday';
import { useT } from '../../../i18n';
import { DateField, FieldRow, NumberField } from '../../form';
import { formNumbers } from '../formNumbers';
import { OdometerNote } from './OdometerNote';

interface ReadingValues {
  date: string;
  odometerKm: string;
}

interface ReadingFieldsProps<Values extends ReadingValues> {
  control: Control<Values>;
  vehicle: Vehicle;
  id: string;
  /** The linked expense or maintenance record, which shares this reading. */
  twinId: string | null;
  autoFocus?: boolean;
}

// The first digits of any reading are lower than the last one, so the warning waits for a pause in typing.
const TYPING_PAUSE_MS = 700;

/** When a record happened: its odometer and its day. */
export function ReadingFields<Values extends ReadingValues>({
  control,
  autoFocus,
  ...entry
}: ReadingFieldsProps<Values>): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { distance } = formNumbers(format);
  const odometerName = 'odometerKm' as FieldPath<Values>;
  const dateName = 'date' as FieldPath<Values>;
  const [typed, date] = useWatch({ control, name: [odometerName, dateName] });
  const settled = useSettled<string>(typed, TYPING_PAUSE_MS);

  return (
    <View style={styles.reading}>
      <FieldRow>
        <NumberField
          control={control}
          name={odometerName}
          label={t('garage.field.odometer')}
          unit={format.units.distanceUnit}
          decimals={distance.decimals}
          autoFocus={autoFocus}
        />
        <DateField control={control} name={dateName} label={t('garage.record.date')} latest={today} />
      </FieldRow>
      <OdometerNote {...entry} date={date} typedKm={distance.read(settled)} />
    </View>
  );
}

const styles = StyleSheet.create({ reading: { gap: 6 } });
