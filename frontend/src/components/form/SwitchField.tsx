import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { SwitchRow } from './SwitchRow';
import { useField, type FieldProps } from './useField';

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, setValue, frameProps } = useField<Values, boolean>(props);
  return (
    <FieldFrame {...frameProps} label={undefined} hint={undefined}>
      <SwitchRow label={props.label} hint={props.hint} value={value} onChange={(on) => void setValue(on)} />
    </FieldFrame>
  );
}
