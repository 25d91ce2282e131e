import type { Vehicle } from '@odomark/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../../theme';
import type { Alert } from '../alerts/useAlerts';
import { VehicleCard } from './VehicleCard';

interface VehicleGridProps {
  vehicles: readonly Vehicle[];
  alerts: readonly Alert[];
}

const LEAST_WIDTH_FOR_TWO = 300;

export function VehicleGrid({ vehicles, alerts }: VehicleGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const narrow = vehicles.length > 1 && width / fontScale >= LEAST_WIDTH_FOR_TWO;
  return (
    <View style={styles.grid}>
      {vehicles.map((vehicle) => (
        <View
          key={vehicle.id}
          role="group"
          aria-label={vehicle.name}
          style={[styles.cell, narrow && styles.half]}
        >
          <VehicleCard
            vehicle={vehicle}
            alerts={alerts.filter(({ vehicleId }) => vehicleId === vehicle.id)}
            narrow={narrow}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { width: '100%', padding: space.md / 2 },
  half: { width: '50%' },
});
