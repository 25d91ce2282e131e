import type { Member } from '@odomark/core';
import { services } from '../../device/services';
import { t } from '../../i18n';

export async function shareInvite({ vehicleName, inviteUrl }: Member): Promise<void> {
  if (inviteUrl)
    await services().shareSheet.shareText(`${t('members.shareText', { vehicle: vehicleName })} ${inviteUrl}`);
}
