import { endpoints, parseInput } from '@odomark/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useT } from '../../i18n';
import { requestCode, useSession } from '../../store/session';
import { TextField, useSubmit } from '../form';
import { Banner, Button } from '../ui';
import { BrandMark } from './BrandMark';
import { LegalLinks } from './LegalLinks';
import { SignInHeading } from './SignInHeading';
import { SocialButtons } from './SocialButtons';

interface EmailStepProps {
  email: string;
  onSent(email: string): void;
}

export function EmailStep({ email, onSent }: EmailStepProps): ReactElement {
  const t = useT();
  const expired = useSession((session) => session.expired);
  const form = useForm({ defaultValues: { email } });
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    const checked = parseInput(endpoints.requestCode.body, values);
    await requestCode(checked.email);
    onSent(checked.email);
  });

  return (
    <>
      <SignInHeading picture={<BrandMark />} title="Odomark" message={t('auth.tagline')} />
      {expired && (
        <Banner
          title={t('auth.expired')}
          message={expired.unsent > 0 ? t('auth.unsent', { count: expired.unsent }) : t('auth.signInAgain')}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        placeholder={t('auth.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {failure ? <Banner tone="red" message={failure} /> : null}
      <Button label={t('auth.sendCode')} size="large" busy={busy} onPress={submit} />
      <SocialButtons />
      <LegalLinks preface={t('auth.consent')} />
    </>
  );
}
