import type { ReactElement } from 'react';
import { useInvitations } from '../../store/members';
import { InvitationCard } from './InvitationCard';

export function PendingInvitations(): ReactElement[] {
  return useInvitations().map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} inviteKey={{ id: invitation.id }} />
  ));
}
