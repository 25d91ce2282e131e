import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Touchable, chooseOption, type OptionValue, type PickerProps } from '../ui';
import { PickedValue } from './PickedValue';

interface SelectProps<Value extends OptionValue> extends PickerProps<Value> {
  invalid?: boolean;
}

export function Select<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  invalid,
}: SelectProps<Value>): ReactElement {
  const t = useT();
  const text = options.find((option) => option.value === value)?.label;
  const placeholder = t('common.form.choose');

  async function choose(): Promise<void> {
    const chosen = await chooseOption({ title: label, options, value });
    if (chosen !== null) onChange(chosen);
  }

  return (
    <Touchable label={`${label}, ${text ?? placeholder}`} onPress={choose}>
      <PickedValue text={text} placeholder={placeholder} icon="chevron-down" invalid={invalid} />
    </Touchable>
  );
}
