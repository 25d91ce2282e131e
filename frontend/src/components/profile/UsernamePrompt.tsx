import { isGivenUsername } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { useT } from '../../i18n';
import { useProfile } from '../../store/account';
import { Banner } from '../ui';
import { UsernameSheet } from './UsernameSheet';

/** Sign-in asks for no name, so this does where other people are about to see one. */
export function UsernamePrompt(): ReactElement {
  const t = useT();
  const name = useProfile()?.username ?? '';
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      {isGivenUsername(name) && (
        <Banner
          tone="brand"
          icon="at"
          message={t('profile.username.given', { name })}
          action={{ label: t('profile.username.choose'), onPress: () => setChoosing(true) }}
        />
      )}
      {choosing && <UsernameSheet username="" onHidden={() => setChoosing(false)} />}
    </>
  );
}
