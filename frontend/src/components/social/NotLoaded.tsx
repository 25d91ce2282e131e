import type { ReactElement } from 'react';
import { ApiError } from '../../api/apiError';
import { useT } from '../../i18n';
import type { Shared } from '../../store/shared';
import { EmptyState, ErrorState, SkeletonList, type LabelledAction } from '../ui';

interface NotLoadedProps extends Shared<unknown> {
  /** What to do next, should the content be gone. */
  advice?: { text: string; action: LabelledAction };
}

/** Stands where shared content is still loading, cannot be reached, or is no longer shared. */
export function NotLoaded({ error, reload, advice }: NotLoadedProps): ReactElement {
  const t = useT();
  if (!error) return <SkeletonList count={3} height={120} />;
  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('social.unavailable')}
        message={advice ? `${error.message} ${advice.text}` : error.message}
        action={advice?.action}
      />
    );
  }
  return <ErrorState error={error} onRetry={reload} />;
}
