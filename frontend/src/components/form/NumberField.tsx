import { parseTypedNumber, problemMessage } from '@odomark/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '../../format';
import { currentLanguage } from '../../i18n';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  /** A keypad with no decimal mark. */
  whole?: boolean;
  /** As in `parseTypedNumber`. */
  decimals?: number;
}

/** Holds the text as it was typed. Its form reads it with `parseTypedNumber`. */
export function NumberField<Values extends FieldValues>({
  whole,
  decimals = whole ? 0 : 2,
  ...props
}: NumberFieldProps<Values>): ReactElement {
  const { decimalMark } = useFormat();

  function findProblem(text: string): string | undefined {
    const { problem } = parseTypedNumber(text, { decimalMark, decimals });
    return problem && problemMessage(problem, currentLanguage());
  }

  return (
    <TextField
      inputMode={whole ? 'numeric' : 'decimal'}
      autoComplete="off"
      autoCorrect={false}
      findProblem={findProblem}
      {...props}
    />
  );
}
