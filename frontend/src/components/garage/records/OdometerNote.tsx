import { kmDrivenSince, leapsAhead, previousReading, runsBackwards, type Vehicle } from '@odomark/core';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { useRecords, useRoutes } from '../../../store/entries';
import { Icon, Text } from '../../ui';

interface OdometerNoteProps {
  vehicle: Vehicle;
  id: string;
  twinId: string | null;
  date: string;
  typedKm: number | null;
}

/** Hints at the reading, and warns when the typed one runs backwards. It never fills the field in. */
export function OdometerNote({ vehicle, id, twinId, date, typedKm }: OdometerNoteProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const expenses = useRecords('expenses', vehicle.id);
  const maintenance = useRecords('maintenance', vehicle.id);
  const routes = useRoutes();

  const previous = useMemo(() => {
    const entries = [...expenses, ...maintenance].filter((entry) => entry.id !== twinId);
    const reading = previousReading(vehicle, entries, { id, date });
    // Drives may have followed a saved entry on its day, so only a new one gets an estimate.
    const isSaved = entries.some((entry) => entry.id === id);
    const drives = isSaved ? [] : routes.filter((route) => route.vehicleId === vehicle.id);
    return reading && { ...reading, drivenKm: kmDrivenSince(reading, drives, date) };
  }, [expenses, maintenance, routes, vehicle, id, twinId, date]);
  if (!previous) return null;

  const reading = format.odometer(previous.odometerKm).text;
  const isLower = typedKm !== null && runsBackwards(typedKm, previous);
  const warns = isLower || (typedKm !== null && leapsAhead(typedKm, date, previous));
  const warning = isLower ? 'garage.odometer.lower' : 'garage.odometer.higher';
  const hint =
    previous.drivenKm < 1
      ? t('garage.odometer.last', { reading })
      : t('garage.odometer.estimate', {
          estimate: format.distance((previous.odometerKm + previous.drivenKm) * 1000, 0).text,
          driven: format.distance(previous.drivenKm * 1000, 0).text,
        });
  const color = warns ? 'amber' : 'muted';

  return (
    <View style={styles.note}>
      <Icon name={warns ? 'warning' : 'speedometer-outline'} size={14} color={color} />
      <Text variant="caption" color={color} aria-live="polite" style={styles.words}>
        {warns ? t(warning, { reading, day: format.day(previous.date) }) : hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: 6 }, words: { flex: 1 } });
