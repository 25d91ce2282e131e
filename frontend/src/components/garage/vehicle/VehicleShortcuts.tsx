import type { Vehicle } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../../i18n';
import { useMay } from '../../../store/vehicles';
import { CATEGORY_LOOKS, space, themedStyles } from '../../../theme';
import { Button, type LabelledAction } from '../../ui';
import { usualFill } from '../expenses/fills';

interface VehicleShortcutsProps {
  vehicle: Vehicle;
  narrow: boolean;
}

/** What this user does most with the vehicle: fill it up, or else drive it. */
function useMainAction(vehicle: Vehicle): LabelledAction | null {
  const t = useT();
  const navigation = useNavigation();
  const mayWrite = useMay(vehicle, 'writeRecords');
  const mayDrive = useMay(vehicle, 'recordRoute');
  const vehicleId = vehicle.id;
  const category = usualFill(vehicle);

  if (mayWrite) {
    return {
      label: t(`garage.card.${category}`),
      icon: CATEGORY_LOOKS[category].icon,
      onPress: () => navigation.navigate('ExpenseForm', { vehicleId, category }),
    };
  }
  if (!mayDrive) return null;
  return {
    label: t('garage.card.record'),
    icon: 'navigate',
    onPress: () => navigation.navigate('Tabs', { screen: 'Record', params: { vehicleId } }),
  };
}

export function VehicleShortcuts({ vehicle, narrow }: VehicleShortcutsProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const navigation = useNavigation();
  const main = useMainAction(vehicle);
  return (
    <View style={styles.footer}>
      {!(narrow && main) && (
        <Button
          variant="outline"
          size="small"
          label={t('garage.card.details')}
          accessibilityLabel={`${t('garage.card.details')}: ${vehicle.name}`}
          onPress={() => navigation.navigate('Vehicle', { id: vehicle.id })}
          style={styles.details}
        />
      )}
      {main && (
        <Button
          {...main}
          size="small"
          accessibilityLabel={`${main.label}: ${vehicle.name}`}
          style={styles.main}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    padding: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  details: { flex: 2 },
  main: { flex: 3 },
}));
