import type { Vehicle } from '@odomark/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../../theme';
import { VehicleCard } from './VehicleCard';

interface VehicleGridProps {
  vehicles: readonly Vehicle[];
}

const LEAST_WIDTH_FOR_TWO = 300;

export function VehicleGrid({ vehicles }: VehicleGridProps): ReactElement {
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
          <VehicleCard vehicle={vehicle} narrow={narrow} />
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
