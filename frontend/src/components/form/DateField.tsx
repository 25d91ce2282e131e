import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { services } from '../../device/services';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { IconButton } from '../ui';
import { FieldFrame } from './FieldFrame';
import { PickedValue } from './PickedValue';
import { useField, type FieldProps } from './useField';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  earliest?: string;
  latest?: string;
}

/** Below this, half a row has room for the date alone. */
const LEAST_WIDTH_FOR_ICON = 360;

export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>): ReactElement {
  const t = useT();
  const format = useFormat();
  const { value, setValue, invalid, frameProps } = useField<Values, string | null>(props);
  const { label, optional, earliest, latest } = props;
  const isNarrow = useWindowDimensions().width < LEAST_WIDTH_FOR_ICON;
  const { DatePicker } = services();
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <DatePicker label={label} day={value} earliest={earliest} latest={latest} onChange={setValue}>
            <PickedValue
              text={value ? format.day(value) : undefined}
              placeholder={t('common.form.choose')}
              icon={value && isNarrow ? undefined : 'calendar-outline'}
              invalid={invalid}
            />
          </DatePicker>
        </View>
        {optional && value ? (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.form.clearDate')}
            onPress={() => setValue(null)}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: { flex: 1 },
});
