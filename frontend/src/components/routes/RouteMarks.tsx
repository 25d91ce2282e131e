import type { Route } from '@odomark/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { usePending } from '../../store/entries';
import { useVehicle } from '../../store/vehicles';
import { VEHICLE_ICONS } from '../../theme';
import { PendingMark, Tag } from '../ui';
import { VisibilityPill } from './VisibilityPill';

interface RouteMarksProps {
  route: Route;
  children?: ReactNode;
}

/** The vehicle, visibility and sync state of one of the user's own routes. */
export function RouteMarks({ route, children }: RouteMarksProps): ReactElement {
  const t = useT();
  const vehicle = useVehicle(route.vehicleId);
  const isPending = usePending(route.id);
  return (
    <View style={styles.marks}>
      <Tag label={vehicle?.name ?? t('routes.noVehicle')} icon={vehicle && VEHICLE_ICONS[vehicle.kind]} />
      <VisibilityPill visibility={route.visibility} />
      {children}
      {isPending && <PendingMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
