import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../src/components/ui';
import { useT } from '../../src/i18n';

interface CrashNoticeProps {
  onRetry(): void;
  onBack?(): void;
}

export function CrashNotice({ onRetry, onBack }: CrashNoticeProps): ReactElement {
  const t = useT();
  return (
    <Screen>
      <EmptyState
        icon="warning-outline"
        tone="amber"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      >
        {onBack && <Button label={t('common.crash.back')} variant="ghost" onPress={onBack} />}
      </EmptyState>
    </Screen>
  );
}
