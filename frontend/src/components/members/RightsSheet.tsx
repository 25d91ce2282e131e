import type { Member, Membership } from '@odomark/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useT } from '../../i18n';
import { editMember } from '../../store/members';
import { SheetSubmit } from '../form';
import { Sheet } from '../ui';
import { RightsFields } from './RightsFields';

interface RightsSheetProps {
  member: Member;
  title: string;
  visible: boolean;
  onClose(): void;
}

export function RightsSheet({
  member: { id, canRoute, recordsAccess },
  ...sheet
}: RightsSheetProps): ReactElement {
  const t = useT();
  const form = useForm<Membership>({ values: { canRoute, recordsAccess } });

  async function save(rights: Membership): Promise<void> {
    await editMember(id, rights);
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      onHidden={() => form.reset()}
      footer={<SheetSubmit form={form} label={t('common.save')} onSubmit={save} />}
    >
      <RightsFields control={form.control} />
    </Sheet>
  );
}
