import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Chip } from './Chip';
import type { OptionValue, PickerProps } from './option';
import { OptionStrip } from './OptionStrip';

interface ChipsProps<Value extends OptionValue> extends PickerProps<Value> {
  /** False inside padded content, where the row reaches out to the screen's edges. */
  inset?: boolean;
}

export function Chips<Value extends OptionValue>({
  inset = true,
  onChange,
  ...props
}: ChipsProps<Value>): ReactElement {
  return (
    <OptionStrip
      {...props}
      role="radiogroup"
      style={!inset && styles.bleed}
      rowStyle={styles.row}
      renderOption={({ value, label, icon }) => (
        <Chip
          role="radio"
          label={label}
          icon={icon}
          selected={value === props.value}
          onPress={() => onChange(value)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter },
  row: { gap: space.sm, paddingHorizontal: space.gutter },
});
