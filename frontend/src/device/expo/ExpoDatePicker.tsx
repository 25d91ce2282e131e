import { dayToDate, localDay } from '@odomark/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button, Sheet, Touchable } from '../../components/ui';
import { useFormat } from '../../format';
import { useLanguage, useT } from '../../i18n';
import { today } from '../../store/clock';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../system';

function within(day: string, earliest = day, latest = day): string {
  if (day < earliest) return earliest;
  return day > latest ? latest : day;
}

/** Android's own dialog, or iOS's calendar in a sheet. */
export function ExpoDatePicker({
  label,
  day,
  earliest,
  latest,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { tones } = useTheme();
  const [sheetOpen, setSheetOpen] = useState(false);
  const [chosen, setChosen] = useState(today);
  const calendar = {
    mode: 'date',
    minimumDate: earliest ? dayToDate(earliest, 0) : undefined,
    maximumDate: latest ? dayToDate(latest, 23) : undefined,
  } as const;

  function open(): void {
    const offered = within(day ?? today(), earliest, latest);
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...calendar,
        value: dayToDate(offered),
        onValueChange: (_event, date) => onChange(localDay(date)),
      });
    } else {
      setChosen(offered);
      setSheetOpen(true);
    }
  }

  function finish(): void {
    setSheetOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Touchable label={label} aria-valuetext={day ? format.day(day) : undefined} onPress={open}>
        {children}
      </Touchable>
      <Sheet
        visible={sheetOpen}
        title={label}
        onClose={() => setSheetOpen(false)}
        footer={<Button label={t('common.done')} onPress={finish} />}
      >
        <DateTimePicker
          {...calendar}
          display="inline"
          locale={language}
          accentColor={tones.brand.text}
          value={dayToDate(chosen)}
          onValueChange={(_event, date) => setChosen(localDay(date))}
          style={styles.calendar}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
