import { PLAN_LIMITS, holdsPlace, type Vehicle } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { useT } from '../../i18n';
import { useMembers, usePlan } from '../../store/account';
import { now } from '../../store/clock';
import { useMay } from '../../store/vehicles';
import { UsernamePrompt } from '../profile/UsernamePrompt';
import { Button, EmptyState, ScreenScroll, Section, Text, showUpgradePrompt } from '../ui';
import { InviteSheet } from './InviteSheet';
import { MemberCard } from './MemberCard';

interface MembersTabProps {
  vehicle: Vehicle;
}

const LISTS = ['accepted', 'pending'] as const;

export function MembersTab({ vehicle }: MembersTabProps): ReactElement {
  const t = useT();
  const [inviting, setInviting] = useState(false);
  const members = useMembers().filter((member) => member.vehicleId === vehicle.id);
  const mayInvite = useMay(vehicle, 'invite');
  const places = PLAN_LIMITS[usePlan()].collaboratorsPerVehicle;
  const taken = members.filter((member) => holdsPlace(member, now())).length;

  function invite(): void {
    if (!mayInvite) showUpgradePrompt('vehicle_read_only');
    else if (taken >= places) showUpgradePrompt('collaborator_limit');
    else setInviting(true);
  }

  const action = { label: t('members.invite'), icon: 'person-add', onPress: invite } as const;
  return (
    <ScreenScroll>
      {members.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('members.emptyTitle')}
          message={t('members.emptyMessage')}
          action={action}
        />
      ) : (
        <>
          <Button {...action} />
          {LISTS.filter((list) => members.some(({ status }) => status === list)).map((list) => (
            <Section key={list} title={t(`members.list.${list}`)}>
              {members.map(
                (member) => member.status === list && <MemberCard key={member.id} member={member} />,
              )}
            </Section>
          ))}
          <Text variant="small" color="muted" center>
            {t('members.places', { taken, places })}
          </Text>
        </>
      )}
      <UsernamePrompt />
      <InviteSheet vehicleId={vehicle.id} visible={inviting} onClose={() => setInviting(false)} />
    </ScreenScroll>
  );
}
