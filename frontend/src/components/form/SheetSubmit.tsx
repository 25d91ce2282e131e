import type { ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Banner, Button } from '../ui';
import { useSubmit } from './useSubmit';

interface SheetSubmitProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  label: string;
  onSubmit(values: Values): Promise<unknown>;
}

/** The footer of a form in a sheet: its button, and any refusal that belongs to no field. */
export function SheetSubmit<Values extends FieldValues>({
  form,
  label,
  onSubmit,
}: SheetSubmitProps<Values>): ReactElement {
  const { submit, busy, failure } = useSubmit(form, onSubmit);
  return (
    <>
      {failure !== null && <Banner tone="red" message={failure} />}
      <Button label={label} busy={busy} onPress={submit} />
    </>
  );
}
