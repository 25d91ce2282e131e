import { openRenewals } from '@odomark/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormat } from '../../../format';
import { useToday } from '../../../hooks/useToday';
import { useT } from '../../../i18n';
import { Banner } from '../../ui';
import { URGENCY_TONES } from '../alerts/due';
import type { DraftProps } from '../records/draft';

/** Offers Renew where a reminder's tap lands, and says what renewing does once it is chosen. */
export function RenewalNotice({ draft }: DraftProps<'documents'>): ReactElement | null {
  const { id, vehicle, saved, fields, history } = draft;
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const subjectId = saved ? id : fields.previousId;
  const renewal = openRenewals(history, useToday()).find(({ document }) => document.id === subjectId);
  if (!renewal) return null;

  const day = format.day(renewal.document.expiryDate);
  if (!saved) return <Banner tone="blue" message={t('documents.renewNote', { day })} />;
  const renew = StackActions.replace('DocumentForm', { vehicleId: vehicle.id, id, renew: true });
  return (
    <Banner
      tone={URGENCY_TONES[renewal.urgency]}
      title={t(renewal.urgency === 'overdue' ? 'documents.expiredOn' : 'documents.validUntil', { day })}
      action={{ label: t('documents.renew'), icon: 'refresh', onPress: () => navigation.dispatch(renew) }}
    />
  );
}
