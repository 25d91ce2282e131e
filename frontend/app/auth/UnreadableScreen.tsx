import { useEffect, type ReactElement } from 'react';
import { EmptyState, Screen } from '../../src/components/ui';
import { onForeground } from '../../src/device/appState';
import { useT } from '../../src/i18n';
import { restoreSession } from '../../src/store/session';

export function UnreadableScreen(): ReactElement {
  const t = useT();
  // iOS can launch the app for the GPS before the phone's first unlock, when nothing can be read yet.
  useEffect(() => onForeground(restoreSession), []);
  return (
    <Screen>
      <EmptyState
        icon="server-outline"
        tone="amber"
        title={t('auth.unreadable.title')}
        message={t('auth.unreadable.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: restoreSession }}
      />
    </Screen>
  );
}
