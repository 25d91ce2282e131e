import type { EntryFields, RecordKind } from '@odomark/core';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { dotted, unbroken } from '../../../format/words';
import { useT } from '../../../i18n';
import { saveEntry } from '../../../store/entries';
import { checkedEntry, FormScreen } from '../../form';
import { showToast } from '../../ui';
import { deleteRecord } from './deleteRecord';
import type { DraftProps } from './draft';

interface RecordFormProps<Kind extends RecordKind, Values extends FieldValues> extends DraftProps<Kind> {
  /** Its fields carry the record's own names, so that each refusal finds its field. */
  form: UseFormReturn<Values>;
  /** For a new record that is more than a plain addition. */
  title?: string;
  toFields(values: Values): Record<keyof EntryFields[Kind], unknown>;
  /** A figure that the record gives, to show once it is saved. */
  resultOf?(fields: EntryFields[Kind]): string | null;
  afterSave?(fields: EntryFields[Kind]): void;
  children: ReactNode;
}

export function RecordForm<Kind extends RecordKind, Values extends FieldValues>(
  props: RecordFormProps<Kind, Values>,
): ReactElement {
  const { kind, id, vehicle, saved, attentionId } = props.draft;
  const t = useT();
  const area: RecordKind = kind;

  async function save(values: Values): Promise<void> {
    const fields = checkedEntry(kind, props.toFields(values));
    const openedWith = saved && !attentionId ? props.draft.fields : undefined;
    await saveEntry(kind, id, fields, { attentionId, openedWith });
    showToast(dotted(t(`${area}.saved`), unbroken(props.resultOf?.(fields) ?? '')), 'success');
    props.afterSave?.(fields);
  }

  return (
    <FormScreen
      form={props.form}
      title={saved ? t(`${area}.edit`) : (props.title ?? t(`${area}.add`))}
      subtitle={vehicle.name}
      secondary={
        saved && {
          label: t('common.delete'),
          icon: 'trash-outline',
          onPress: () => deleteRecord(kind, saved),
        }
      }
      onSubmit={save}
    >
      {props.children}
    </FormScreen>
  );
}
