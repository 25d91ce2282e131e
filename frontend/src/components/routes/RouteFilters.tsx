import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { useVehicles } from '../../store/vehicles';
import { space } from '../../theme';
import { vehicleOption, visibilityOptions } from '../form';
import { Chips } from '../ui';
import { ALL, type RouteFilter } from './routeFilter';

export interface RouteFilterProps {
  filter: RouteFilter;
  onFilter(filter: RouteFilter): void;
}

export function RouteFilters({ filter, onFilter }: RouteFilterProps): ReactElement {
  const t = useT();
  const vehicles = useVehicles();
  return (
    <View style={styles.filters}>
      <Chips
        inset={false}
        label={t('routes.filter.vehicle')}
        options={[{ value: ALL, label: t('routes.filter.allVehicles') }, ...vehicles.map(vehicleOption)]}
        value={filter.vehicleId}
        onChange={(vehicleId) => onFilter({ ...filter, vehicleId })}
      />
      <Chips<RouteFilter['visibility']>
        inset={false}
        label={t('routes.filter.visibility')}
        options={[{ value: ALL, label: t('common.all') }, ...visibilityOptions(t)]}
        value={filter.visibility}
        onChange={(visibility) => onFilter({ ...filter, visibility })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: space.sm } });
