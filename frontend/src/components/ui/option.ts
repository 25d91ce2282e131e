import type { IconName } from '../../theme';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
  hint?: string;
}

/** What every control that picks one of several options takes. */
export interface PickerProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): unknown;
}

export interface LabelledAction {
  label: string;
  icon?: IconName;
  onPress(): unknown;
}
