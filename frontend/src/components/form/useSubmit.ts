import { useEffect, useRef, useState } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { failedFields, failureMessage, limitOf, showUpgradePrompt } from '../ui';
import { inReadingOrder, mountedFields } from './mountedFields';

interface Submission {
  submit(): Promise<void>;
  busy: boolean;
  /** A refusal that belongs to no field on screen. */
  failure: string | null;
}

export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
): Submission {
  const running = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);
  const { isSubmitting } = useFormState({ control: form.control });
  const fields = mountedFields(form.control);

  useEffect(() => {
    if (failure) AccessibilityInfo.announceForAccessibility(failure);
  }, [failure]);

  function showRefusal(error: unknown): void {
    const problems = Object.entries(failedFields(error));
    if (problems.length === 0) setFailure(failureMessage(error));
    for (const [path, message] of problems) {
      const name = path.split('.')[0] as FieldPath<Values>;
      if ([...fields].some((field) => field.name === name)) form.setError(name, { message });
      else setFailure(`${failureMessage(error)} ${message}`);
    }
  }

  async function revealFirstProblem(): Promise<void> {
    const messageOf = (name: string): string | undefined =>
      form.getFieldState(name as FieldPath<Values>).error?.message;
    const [first] = await inReadingOrder([...fields].filter(({ name }) => messageOf(name)));
    if (!first) return;
    first.input.current?.focus();
    first.reveal();
    AccessibilityInfo.announceForAccessibility(messageOf(first.name) ?? '');
  }

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setFailure(null);
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      const limit = limitOf(error);
      if (limit) showUpgradePrompt(limit);
      else showRefusal(error);
    } finally {
      running.current = false;
    }
    void revealFirstProblem();
  }

  return { submit, busy: isSubmitting, failure };
}
