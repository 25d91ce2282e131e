import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips, type Option, type OptionValue } from '../ui';
import { Choices } from './Choices';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export interface OptionFieldProps<
  Values extends FieldValues,
  Value extends OptionValue,
> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  onChange?(value: Value): void;
}

export function ChoiceField<Values extends FieldValues, Value extends OptionValue>(
  props: OptionFieldProps<Values, Value> & { scroll?: boolean },
): ReactElement {
  const { label, options } = props;
  const { value, setValue, frameProps } = useField<Values, Value>(props);
  const hint = props.hint ?? options.find((option) => option.value === value)?.hint;

  function onChange(chosen: Value): void {
    setValue(chosen);
    props.onChange?.(chosen);
  }

  const picker = { label, options, value, onChange };
  return (
    <FieldFrame {...frameProps} hint={hint}>
      {props.scroll ? <Chips {...picker} inset={false} /> : <Choices {...picker} />}
    </FieldFrame>
  );
}
