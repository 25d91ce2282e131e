import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../../i18n';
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

/** Asks before the screen is left by any means. Returns how to leave without the question. */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const lifted = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (lifted.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    lifted.current = true;
  };
}
