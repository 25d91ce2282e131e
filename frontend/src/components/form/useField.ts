import { useCallback, useContext, useEffect, useRef, type RefObject } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard, type TextInput, type View } from 'react-native';
import type { FieldFrameProps } from './FieldFrame';
import { RevealContext } from './FormScroll';
import { inReadingOrder, mountedFields } from './mountedFields';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  optional?: boolean;
}

interface Field<Value> {
  value: Value;
  setValue(value: Value): void;
  invalid: boolean;
  frameProps: Omit<FieldFrameProps, 'children'>;
  inputRef: RefObject<TextInput | null>;
  reveal(): void;
  focusNext(): Promise<void>;
}

/** `findProblem` gives the message for a value that must stop the submit. */
export function useField<Values extends FieldValues, Value>(
  { control, name, label, hint, optional }: FieldProps<Values>,
  findProblem?: (value: Value) => string | undefined,
): Field<Value> {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => findProblem?.(value) },
  });
  const frame = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const scrollTo = useContext(RevealContext);
  const reveal = useCallback(() => scrollTo(frame), [scrollTo]);
  const error = fieldState.error?.message;

  useEffect(() => {
    const mounted = { name, frame, input, reveal };
    mountedFields(control).add(mounted);
    return () => void mountedFields(control).delete(mounted);
  }, [control, name, reveal]);

  async function focusNext(): Promise<void> {
    const typed = await inReadingOrder([...mountedFields(control)].filter((other) => other.input.current));
    const next = typed[typed.findIndex((other) => other.name === name) + 1];
    if (next) next.input.current?.focus();
    else Keyboard.dismiss();
  }

  return {
    value: field.value,
    setValue: field.onChange,
    invalid: fieldState.invalid,
    frameProps: { label, hint, optional, error, ref: frame },
    inputRef: input,
    reveal,
    focusNext,
  };
}
