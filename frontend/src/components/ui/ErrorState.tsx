import type { ReactElement } from 'react';
import { ApiError, NO_ANSWER } from '../../api/apiError';
import { useT } from '../../i18n';
import { EmptyState } from './EmptyState';
import { failureMessage } from './failure';

interface ErrorStateProps {
  error: unknown;
  onRetry?(): unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const t = useT();
  const offline = error instanceof ApiError && error.status === NO_ANSWER;
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={t(offline ? 'common.offline.title' : 'common.failure.title')}
      message={offline ? t('common.offline.message') : failureMessage(error)}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
