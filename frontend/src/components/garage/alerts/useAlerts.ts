import { groupInto, nextServices, openRenewals, URGENCIES, type Urgency } from '@odomark/core';
import { useMemo } from 'react';
import { useFormat } from '../../../format';
import { dotted } from '../../../format/words';
import { useToday } from '../../../hooks/useToday';
import { useT } from '../../../i18n';
import { documentName } from '../../../reminders';
import { useAllRecords } from '../../../store/entries';
import { useVehicles } from '../../../store/vehicles';
import { renewalState, serviceDeadline, serviceName, serviceState } from './due';

export interface Alert {
  id: string;
  vehicleId: string;
  tab: 'documents' | 'maintenance';
  urgency: Urgency;
  title: string;
  detail: string;
  state: string;
}

function useRenewalAlerts(): Alert[] {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const vehicles = useVehicles();
  const documents = useAllRecords('documents');
  const renewals = useMemo(() => openRenewals(documents, today), [documents, today]);

  return renewals
    .filter(({ urgency }) => urgency !== 'later')
    .map((renewal) => {
      const { id, vehicleId, expiryDate } = renewal.document;
      return {
        id,
        vehicleId,
        tab: 'documents',
        urgency: renewal.urgency,
        title: documentName(renewal.document, t),
        detail: dotted(vehicles.find((vehicle) => vehicle.id === vehicleId)?.name, format.day(expiryDate)),
        state: renewalState(renewal, t),
      };
    });
}

function useServiceAlerts(): Alert[] {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const vehicles = useVehicles();
  const maintenance = useAllRecords('maintenance');

  return useMemo(() => {
    const histories = groupInto(maintenance, (record) => record.vehicleId);
    return vehicles.flatMap((vehicle) =>
      nextServices(histories.get(vehicle.id) ?? [], vehicle.odometerKm, today)
        .filter(({ limits }) => limits[0].urgency !== 'later')
        .map((service) => ({
          id: service.record.id,
          vehicleId: vehicle.id,
          tab: 'maintenance',
          urgency: service.limits[0].urgency,
          title: serviceName(service.record, t),
          detail: dotted(vehicle.name, serviceDeadline(service, t, format)),
          state: serviceState(service.limits[0], t, format),
        })),
    );
  }, [maintenance, vehicles, today, t, format]);
}

/** The renewals and services of every vehicle that are overdue or nearly due, the overdue first. */
export function useAlerts(): Alert[] {
  return [...useRenewalAlerts(), ...useServiceAlerts()].sort(
    (a, b) => URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency),
  );
}
