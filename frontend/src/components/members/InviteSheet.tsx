import { endpoints, parseInput, type Membership } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useT } from '../../i18n';
import { inviteMember } from '../../store/members';
import { SheetSubmit, TextField } from '../form';
import { Segmented, Sheet, Text, showFailure, showToast } from '../ui';
import { RightsFields } from './RightsFields';
import { shareInvite } from './shareInvite';

interface InviteSheetProps {
  vehicleId: string;
  visible: boolean;
  onClose(): void;
}

interface InviteValues extends Membership {
  username: string;
}

export function InviteSheet({ vehicleId, visible, onClose }: InviteSheetProps): ReactElement {
  const t = useT();
  const [way, setWay] = useState<'username' | 'link'>('username');
  const form = useForm<InviteValues>({
    defaultValues: { username: '', canRoute: true, recordsAccess: 'none' },
  });
  const byLink = way === 'link';

  async function invite({ username, ...rights }: InviteValues): Promise<void> {
    const member = await inviteMember(
      vehicleId,
      parseInput(endpoints.inviteMember.body, byLink ? rights : { ...rights, username }),
    );
    onClose();
    if (byLink) shareInvite(member).catch(showFailure);
    else showToast(t('members.invited'), 'success');
  }

  return (
    <Sheet
      visible={visible}
      title={t('members.invite')}
      onClose={onClose}
      onHidden={() => form.reset()}
      footer={
        <SheetSubmit
          form={form}
          label={t(byLink ? 'members.createLink' : 'members.sendInvite')}
          onSubmit={invite}
        />
      }
    >
      <Segmented
        label={t('members.inviteBy')}
        value={way}
        onChange={setWay}
        options={[
          { value: 'username', icon: 'person', label: t('members.byUsername') },
          { value: 'link', icon: 'link', label: t('members.byLink') },
        ]}
      />
      {byLink ? (
        <Text color="muted">{t('members.linkHint')}</Text>
      ) : (
        <TextField
          control={form.control}
          name="username"
          label={t('members.username')}
          icon="at"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      <RightsFields control={form.control} />
    </Sheet>
  );
}
