import { dayToDate, REMINDER_HOUR } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { today } from '../../../store/clock';
import { space } from '../../../theme';
import { FieldFrame, FormSection, NumberField, useField } from '../../form';
import { Chip, Text } from '../../ui';
import { leadText } from './describeDocument';
import { orderedLeads, type DocumentValues } from './documentValues';

interface LeadTimesFieldProps {
  control: Control<DocumentValues>;
}

const USUAL_LEADS = [60, 30, 14, 7, 1, 0];

export function LeadTimesField({ control }: LeadTimesFieldProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const label = t('documents.leads.title');
  const { value, setValue, frameProps } = useField<DocumentValues, number[]>({
    control,
    name: 'reminderDaysBefore',
    label,
  });
  const [offered] = useState(() => orderedLeads([...USUAL_LEADS, ...value]));

  function toggle(days: number): void {
    setValue(value.includes(days) ? value.filter((lead) => lead !== days) : orderedLeads([...value, days]));
  }

  return (
    <FormSection title={label}>
      <FieldFrame {...frameProps} label={undefined}>
        <Text variant="small" color="muted">
          {t('documents.leads.hint', { time: format.time(dayToDate(today(), REMINDER_HOUR).getTime()) })}
        </Text>
        <View role="group" aria-label={label} style={styles.leads}>
          {offered.map((days) => (
            <Chip
              key={days}
              role="checkbox"
              label={leadText(days, t)}
              selected={value.includes(days)}
              onPress={() => toggle(days)}
            />
          ))}
        </View>
        <NumberField
          control={control}
          name="otherLead"
          label={t('documents.leads.other')}
          unit={t('documents.leads.unit')}
          returnKeyType="done"
          whole
          optional
        />
      </FieldFrame>
    </FormSection>
  );
}

const styles = StyleSheet.create({ leads: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
