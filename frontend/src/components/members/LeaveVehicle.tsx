import type { Vehicle } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { useMembers, useProfile } from '../../store/account';
import { leaveVehicle } from '../../store/members';
import { Button, Card, Text, confirm } from '../ui';
import { RightsTags } from './RightsTags';

interface LeaveVehicleProps {
  vehicle: Vehicle;
}

/** A member's own rights, and the way to give them up. The owner sees nothing here. */
export function LeaveVehicle({ vehicle }: LeaveVehicleProps): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const ownId = useProfile()?.id;
  const member = useMembers().find(({ vehicleId, userId }) => vehicleId === vehicle.id && userId === ownId);
  if (!member) return null;

  async function leave(id: string): Promise<void> {
    const question = {
      title: t('members.leaveTitle', { vehicle: vehicle.name }),
      message: t('members.leaveMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('members.leave'), destructive: true }))) return;
    await leaveVehicle(id);
    navigation.navigate('Tabs', { screen: 'Garage' }, { pop: true });
  }

  return (
    <>
      <Card>
        <Text variant="label">{t('members.yourRights', { name: vehicle.owner.username })}</Text>
        <RightsTags {...member} />
      </Card>
      <Button
        variant="dangerOutline"
        icon="exit-outline"
        label={t('members.leave')}
        onPress={() => leave(member.id)}
      />
    </>
  );
}
