import { useWaitingRequestCount } from '../../src/hooks/useWaitingRequestCount';
import { useT } from '../../src/i18n';
import { useDrive } from '../../src/recording';
import { useInvitations } from '../../src/store/members';
import type { TabParams } from './params';

export interface TabBadge {
  /** Read out after the tab's name. */
  label: string;
  /** Without one, the badge is a dot. */
  count?: number;
}

export function useTabBadges(): Partial<Record<keyof TabParams, TabBadge>> {
  const t = useT();
  const hasDrive = useDrive(() => true);
  const invitations = useInvitations().length;
  const requests = useWaitingRequestCount();
  return {
    ...(hasDrive && { Record: { label: t('common.badge.drive') } }),
    ...(invitations > 0 && {
      Garage: { label: t('common.badge.invitations', { count: invitations }), count: invitations },
    }),
    ...(requests > 0 && { Profile: { label: t('profile.requests', { count: requests }), count: requests } }),
  };
}
