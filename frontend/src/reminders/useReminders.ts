import { useEffect, useRef, useState } from 'react';
import { showToast } from '../components/ui';
import { onForeground } from '../device/appState';
import { services } from '../device/services';
import { useFormat } from '../format';
import { t as translate, useT } from '../i18n';
import { useAllRecords, useEntry, useLoaded } from '../store/entries';
import { useSession } from '../store/session';
import { useVehicles } from '../store/vehicles';
import { readPermission, useReminderPermission } from './permission';
import { reconcile } from './reconcile';
import { wordedReminders } from './wording';

type OpenDocument = (document: { vehicleId: string; id: string }) => void;

function reportFailure(): void {
  showToast(translate('documents.notification.failed'), 'error');
}

function useSchedule(): void {
  const status = useSession((session) => session.status);
  const documents = useAllRecords('documents');
  const loaded = useLoaded('documents');
  const vehicles = useVehicles();
  const t = useT();
  const format = useFormat();
  // Read again at each return to the foreground, which also catches a new day or time zone.
  const reading = useReminderPermission();

  useEffect(() => {
    readPermission().catch(reportFailure);
    return onForeground(() => readPermission().catch(reportFailure));
  }, []);

  useEffect(() => {
    const known = status === 'signedOut' || (status === 'signedIn' && loaded);
    if (!known || reading.permission === null) return;
    const wanted = reading.permission === 'granted' ? wordedReminders(documents, vehicles, t, format) : [];
    reconcile(wanted).catch(reportFailure);
  }, [status, loaded, reading, documents, vehicles, t, format]);
}

function useTaps(openDocument: OpenDocument): void {
  // A tap can launch the app, so it waits here until its document has been read from the disk.
  const [tap, setTap] = useState<{ id: string }>();
  const opened = useRef(tap);
  const vehicleId = useEntry('documents', tap?.id)?.vehicleId;

  useEffect(() => services().reminders.onTap((id) => setTap({ id })), []);

  useEffect(() => {
    if (!tap || !vehicleId || opened.current === tap) return;
    opened.current = tap;
    openDocument({ vehicleId, id: tap.id });
  }, [tap, vehicleId, openDocument]);
}

/** Keeps the system's notifications in line with the documents. Mounted once, whether signed in or not. */
export function useReminders(openDocument: OpenDocument): void {
  useSchedule();
  useTaps(openDocument);
}
