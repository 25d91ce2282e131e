import { localDay, reminderSchedule, type Renewal, type VehicleDocument } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormat } from '../../../format';
import { dotted } from '../../../format/words';
import { useT } from '../../../i18n';
import { documentName } from '../../../reminders';
import { now } from '../../../store/clock';
import { Button, Pill, ValueBand } from '../../ui';
import { renewalState, URGENCY_TONES } from '../alerts/due';
import { useNotificationsOff } from '../alerts/NotificationsOff';
import { RecordCard } from '../records/RecordCard';
import { DOCUMENT_LOOKS } from './looks';

interface DocumentCardProps {
  document: VehicleDocument;
  /** Absent once the document has been renewed. */
  renewal: Renewal | undefined;
  mayWrite: boolean;
}

export function DocumentCard({ document, renewal, mayWrite }: DocumentCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const [reminder] = reminderSchedule(useNotificationsOff() ? [] : [document], now());
  const { id, vehicleId, provider, number } = document;
  const name = documentName(document, t);
  const expiry = format.day(document.expiryDate);

  return (
    <RecordCard
      id={id}
      {...DOCUMENT_LOOKS[document.type]}
      title={name}
      subtitle={dotted(provider !== name && provider, number, !renewal && expiry)}
      figure={
        renewal ? (
          <Pill tone={URGENCY_TONES[renewal.urgency]} label={renewalState(renewal, t)} />
        ) : (
          <Pill tone="neutral" label={t('documents.status.renewed')} />
        )
      }
      footer={
        renewal &&
        mayWrite && (
          <Button
            variant={renewal.urgency === 'later' ? 'outline' : 'tinted'}
            size="small"
            icon="refresh"
            label={t('documents.renew')}
            accessibilityLabel={`${t('documents.renew')}: ${name}`}
            onPress={() => navigation.navigate('DocumentForm', { vehicleId, id, renew: true })}
          />
        )
      }
      onOpen={() => navigation.navigate('DocumentForm', { vehicleId, id })}
    >
      {renewal && (
        <ValueBand
          values={[
            { label: t('documents.field.expiryDate'), value: expiry },
            {
              label: t('documents.leads.next'),
              value: reminder ? format.day(localDay(reminder.at)) : t('documents.leads.none'),
            },
          ]}
        />
      )}
    </RecordCard>
  );
}
