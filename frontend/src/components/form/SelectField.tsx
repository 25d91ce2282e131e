import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { OptionValue } from '../ui';
import type { OptionFieldProps } from './ChoiceField';
import { FieldFrame } from './FieldFrame';
import { Select } from './Select';
import { useField } from './useField';

export function SelectField<Values extends FieldValues, Value extends OptionValue>(
  props: OptionFieldProps<Values, Value>,
): ReactElement {
  const { value, setValue, invalid, frameProps } = useField<Values, Value>(props);
  return (
    <FieldFrame {...frameProps}>
      <Select
        label={props.label}
        options={props.options}
        value={value}
        invalid={invalid}
        onChange={(chosen) => {
          setValue(chosen);
          props.onChange?.(chosen);
        }}
      />
    </FieldFrame>
  );
}
