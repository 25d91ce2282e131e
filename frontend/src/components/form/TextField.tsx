import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useT } from '../../i18n';
import { Input, type InputProps } from '../ui';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<InputProps, 'value' | 'ref'> {
  findProblem?(text: string): string | undefined;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const t = useT();
  const { control, name, hint, optional, findProblem, onChangeText, onFocus, ...input } = props;
  const { value, setValue, invalid, frameProps, inputRef, reveal, focusNext } = useField(props, findProblem);
  const next: Partial<InputProps> = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNext,
  };
  return (
    <FieldFrame {...frameProps}>
      <Input
        // iOS's number pads have no return key. React Native adds a button, in English unless it is given a text.
        inputAccessoryViewButtonLabel={t(input.onSubmitEditing ? 'common.done' : 'common.next')}
        {...(!input.multiline && next)}
        {...input}
        ref={inputRef}
        value={value ?? ''}
        invalid={invalid}
        onChangeText={(text) => {
          setValue(text);
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          reveal();
          onFocus?.(event);
        }}
      />
    </FieldFrame>
  );
}
