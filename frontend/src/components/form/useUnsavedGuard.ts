import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../../i18n';
import { useSessionHold } from '../../store/session';
import { confirm } from '../ui';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.form.discardTitle'),
    message: t('common.form.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.form.keepEditing'),
    destructive: true,
  });
}

/** Asks before the screen is left by any means, and holds it while a save may still fail. Returns how to lift that. */
export function useUnsavedGuard(unsaved: boolean, saving: boolean): () => void {
  const navigation = useNavigation();
  const lifted = useRef(false);

  useSessionHold(unsaved || saving);
  usePreventRemove(unsaved || saving, async ({ data }) => {
    if (lifted.current || (!saving && (await confirmDiscard()))) navigation.dispatch(data.action);
  });

  return () => {
    lifted.current = true;
  };
}
