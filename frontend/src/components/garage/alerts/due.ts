import {
  DAYS_PER_MONTH,
  type MaintenanceRecord,
  type NextService,
  type Renewal,
  type ServiceLimit,
  type Urgency,
} from '@odomark/core';
import type { Format } from '../../../format';
import type { Translate } from '../../../i18n';
import type { Tone } from '../../../theme';

export const URGENCY_TONES: Record<Urgency, Tone> = { overdue: 'red', soon: 'amber', later: 'green' };

const COUNTED_IN_DAYS = 60;

function timeLeft(days: number, t: Translate): string {
  if (days === 0) return t('garage.due.today');
  if (days <= COUNTED_IN_DAYS) return t('garage.due.inDays', { count: days });
  return t('garage.due.inMonths', { count: Math.round(days / DAYS_PER_MONTH) });
}

export function renewalState({ daysLeft, urgency }: Renewal, t: Translate): string {
  if (urgency === 'soon') return timeLeft(daysLeft, t);
  return t(urgency === 'overdue' ? 'documents.status.expired' : 'documents.status.valid');
}

export function serviceState({ by, left, urgency }: ServiceLimit, t: Translate, format: Format): string {
  if (urgency === 'overdue') return t('garage.due.overdue');
  if (by === 'time' || left === 0) return timeLeft(left, t);
  return t('garage.due.inDistance', { distance: format.distance(left * 1000, 0).text });
}

export function serviceName({ type, description }: MaintenanceRecord, t: Translate): string {
  return description || t(`common.maintenanceType.${type}`);
}

export function serviceDeadline({ limits }: NextService, t: Translate, format: Format): string {
  const distance = limits.find((limit) => limit.by === 'distance');
  const time = limits.find((limit) => limit.by === 'time');
  const reading = distance ? format.odometer(distance.odometerKm).text : '';
  if (!time) return t('maintenance.dueAt', { reading });
  const day = format.day(time.day);
  return distance ? t('maintenance.dueEither', { reading, day }) : t('maintenance.dueOn', { day });
}
