import { longestLeadLeft } from '@odomark/core';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { now } from '../../../store/clock';
import { Banner } from '../../ui';
import { chosenLeads, type DocumentValues } from './documentValues';

interface TooLateNoticeProps {
  control: Control<DocumentValues>;
}

/** A document that expires within its shortest lead time would silently get no reminder. */
export function TooLateNotice({ control }: TooLateNoticeProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const [expiryDate, reminderDaysBefore, otherLead] = useWatch({
    control,
    name: ['expiryDate', 'reminderDaysBefore', 'otherLead'],
  });
  const leads = chosenLeads({ reminderDaysBefore, otherLead }, format);
  if (!expiryDate || leads.length === 0) return null;

  const longest = longestLeadLeft(expiryDate, now());
  if (longest < 0 || leads.some((days) => days <= longest)) return null;
  return <Banner message={t('documents.leads.tooLate')} />;
}
