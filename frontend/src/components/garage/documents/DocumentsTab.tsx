import { openRenewals, type Vehicle } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useToday } from '../../../hooks/useToday';
import { useT } from '../../../i18n';
import { useRecords } from '../../../store/entries';
import { useMay } from '../../../store/vehicles';
import { NotificationsOff, useNotificationsOff } from '../alerts/NotificationsOff';
import { ListHeading } from '../records/ListHeading';
import { RecordList } from '../records/RecordList';
import { DocumentCard } from './DocumentCard';

interface DocumentsTabProps {
  vehicle: Vehicle;
}

export function DocumentsTab({ vehicle }: DocumentsTabProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const today = useToday();
  const notificationsOff = useNotificationsOff();
  const mayWrite = useMay(vehicle, 'writeRecords');
  const documents = useRecords('documents', vehicle.id);
  const renewals = useMemo(
    () => new Map(openRenewals(documents, today).map((renewal) => [renewal.document, renewal])),
    [documents, today],
  );
  const groups = useMemo(
    () => [
      { id: 'current', rows: [...renewals.keys()] },
      { id: 'earlier', rows: documents.filter((document) => !renewals.has(document)) },
    ],
    [documents, renewals],
  );

  return (
    <RecordList
      kind="documents"
      vehicle={vehicle}
      icon="document-text-outline"
      groups={groups}
      header={notificationsOff ? <NotificationsOff message={t('documents.off.message')} /> : undefined}
      renderHeading={({ id }) => (
        <ListHeading title={t(id === 'current' ? 'documents.current' : 'documents.earlier')} />
      )}
      renderRow={(document) => (
        <DocumentCard document={document} renewal={renewals.get(document)} mayWrite={mayWrite} />
      )}
      onAdd={() => navigation.navigate('DocumentForm', { vehicleId: vehicle.id })}
    />
  );
}
