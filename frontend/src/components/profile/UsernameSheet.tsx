import { parseInput, profileFieldsSchema } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useT } from '../../i18n';
import { editProfile } from '../../store/account';
import { TextField, confirmDiscard, useSubmit } from '../form';
import { Banner, Button, Sheet } from '../ui';

interface UsernameSheetProps {
  username: string;
  /** The refused change that this one corrects. */
  attentionId?: string;
  onHidden(): void;
}

const usernameOnly = profileFieldsSchema.pick({ username: true });

export function UsernameSheet({ username, attentionId, onHidden }: UsernameSheetProps): ReactElement {
  const t = useT();
  const [visible, setVisible] = useState(true);
  const form = useForm({ defaultValues: { username } });
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    await editProfile(parseInput(usernameOnly, values), { attentionId });
    setVisible(false);
  });

  async function close(): Promise<void> {
    if (form.getValues('username') === username || (await confirmDiscard())) setVisible(false);
  }

  return (
    <Sheet
      visible={visible}
      title={t('profile.username.edit')}
      onClose={close}
      onHidden={onHidden}
      footer={<Button label={t('common.save')} busy={busy} onPress={submit} />}
    >
      <TextField
        control={form.control}
        name="username"
        label={t('profile.username.label')}
        hint={t('profile.username.hint')}
        icon="at"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {failure ? <Banner tone="red" message={failure} /> : null}
    </Sheet>
  );
}
