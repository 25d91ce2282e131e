import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { restoreSession } from '../../src/store/session';

export function UnreadableScreen(): ReactElement {
  const t = useT();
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
