import type { ReactElement } from 'react';
import { ApiError } from '../../api/apiError';
import { useT } from '../../i18n';
import type { Shared } from '../../store/shared';
import { EmptyState, ErrorState, SkeletonList } from '../ui';

/** Stands where shared content is still loading, cannot be reached, or is no longer shared. */
export function NotLoaded({ error, reload }: Shared<unknown>): ReactElement {
  const t = useT();
  if (!error) return <SkeletonList count={3} height={120} />;
  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('social.unavailable')}
        message={error.message}
      />
    );
  }
  return <ErrorState error={error} onRetry={reload} />;
}
