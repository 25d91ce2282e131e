import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useT } from '../../i18n';
import { confirm } from '../ui';

/** Asks before the screen is left by any means. Returns how to leave without the question. */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const t = useT();
  const navigation = useNavigation();
  const lifted = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      lifted.current ||
      (await confirm({
        title: t('common.form.discardTitle'),
        message: t('common.form.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.form.keepEditing'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    lifted.current = true;
  };
}
