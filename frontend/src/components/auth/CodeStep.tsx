import { endpoints, parseInput } from '@odomark/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useT } from '../../i18n';
import { signIn } from '../../store/session';
import { space, textStyles } from '../../theme';
import { TextField, useSubmit } from '../form';
import { Banner, Button, IconTile } from '../ui';
import { ResendButton } from './ResendButton';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  email: string;
  onBack(): void;
}

const CODE_LENGTH = 6;

/** A pasted code may bring spaces or words with it. */
function digitsOf(typed: string): string {
  return typed.replace(/\D/g, '');
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const t = useT();
  const form = useForm({ defaultValues: { code: '' } });
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    const { code } = parseInput(endpoints.signIn.body, { email, code: digitsOf(values.code) });
    await signIn(email, code);
  });
  useAndroidBack(onBack);

  return (
    <>
      <SignInHeading
        picture={<IconTile icon="mail-unread" size={80} round />}
        title={t('auth.checkMail')}
        message={t('auth.sentTo', { email })}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="done"
        style={styles.code}
        onChangeText={(typed) => digitsOf(typed).length === CODE_LENGTH && submit()}
        onSubmitEditing={submit}
      />
      {failure ? <Banner tone="red" message={failure} /> : null}
      <Button label={t('auth.signIn')} size="large" busy={busy} onPress={submit} />
      <ResendButton email={email} onSent={() => form.reset()} />
      <Button
        label={t('auth.otherEmail')}
        variant="ghost"
        size="small"
        onPress={onBack}
        style={styles.back}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: textStyles.figureLarge.fontSize,
    fontWeight: '800',
    letterSpacing: 8,
    textAlign: 'center',
  },
  back: { marginTop: -space.lg },
});
