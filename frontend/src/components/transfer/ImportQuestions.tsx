import { IMPORT_CHOICES, type ImportAnswers, type ImportPlan, type ImportQuestion } from '@odomark/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useT } from '../../i18n';
import { Choices, CurrencyField, FieldFrame, FormSection, Select } from '../form';

interface ImportQuestionsProps {
  plan: ImportPlan;
  answers: ImportAnswers;
  onAnswer(answer: ImportAnswers): void;
}

interface QuestionProps extends ImportQuestionsProps {
  question: ImportQuestion;
}

const MARK_NAMES = { '.': 'point', ',': 'comma' } as const;

function Question({
  question: { name, line, example },
  plan,
  answers,
  onAnswer,
}: QuestionProps): ReactElement {
  const t = useT();
  const { control } = useForm({ values: { currency: answers.currency } });
  const label = t(`transfer.questions.labels.${name}`);
  const hint =
    example && name !== 'tanks'
      ? t('transfer.questions.example', { line: String(line), example })
      : undefined;
  const picker = {
    label,
    value: answers[name] ?? null,
    onChange: (answer: string) => onAnswer({ [name]: answer }),
  };

  if (name === 'currency')
    return (
      <CurrencyField control={control} name="currency" label={label} hint={hint} onChange={picker.onChange} />
    );
  return (
    <FieldFrame label={label} hint={hint}>
      {name === 'vehicle' ? (
        <Select
          {...picker}
          options={plan.vehicles.map((value) => ({
            value,
            label: value || t('transfer.questions.unnamedVehicle'),
          }))}
        />
      ) : (
        <Choices
          {...picker}
          options={IMPORT_CHOICES[name].map((value) => ({
            value,
            label: t(
              `transfer.questions.choices.${value === '.' || value === ',' ? MARK_NAMES[value] : value}`,
            ),
          }))}
        />
      )}
    </FieldFrame>
  );
}

export function ImportQuestions(props: ImportQuestionsProps): ReactElement | null {
  const t = useT();
  if (props.plan.questions.length === 0) return null;
  return (
    <FormSection title={t('transfer.questions.title')}>
      {props.plan.questions.map((question) => (
        <Question key={question.name} {...props} question={question} />
      ))}
    </FormSection>
  );
}
