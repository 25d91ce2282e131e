import type { UserSummary, Vehicle } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { VEHICLE_ICONS, space } from '../../theme';
import { makeLine } from '../garage/vehicle/makeLine';
import { Avatar, Row, RowGroup, Section, Text } from '../ui';
import { FriendshipButtons } from './FriendshipButtons';

interface UserHeaderProps {
  user: UserSummary & { vehicles: Vehicle[] };
}

export function UserHeader({ user }: UserHeaderProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();

  function open({ id, membership }: Vehicle): void {
    if (membership) navigation.navigate('Vehicle', { id });
    else navigation.navigate('VehicleProfile', { id });
  }

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar user={user} size={72} />
        <Text variant="headline" center>
          {user.username}
        </Text>
        <FriendshipButtons user={user} spelledOut />
      </View>
      {user.vehicles.length > 0 && (
        <Section title={t('social.vehicles')}>
          <RowGroup>
            {user.vehicles.map((vehicle) => (
              <Row
                key={vehicle.id}
                icon={VEHICLE_ICONS[vehicle.kind]}
                label={vehicle.name}
                hint={makeLine(vehicle, t)}
                onPress={() => open(vehicle)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('common.tabs.Routes')}>{null}</Section>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  identity: { alignItems: 'center', gap: space.sm },
});
