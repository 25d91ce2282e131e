import type { NextService } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { space } from '../../../theme';
import { Button, Card, Pill, ProgressBar, Text } from '../../ui';
import { serviceDeadline, serviceName, serviceState, URGENCY_TONES } from '../alerts/due';

interface NextServiceCardProps {
  service: NextService;
  mayWrite: boolean;
}

export function NextServiceCard({ service, mayWrite }: NextServiceCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const {
    record,
    limits: [first],
  } = service;
  const name = serviceName(record, t);
  const tone = URGENCY_TONES[first.urgency];

  return (
    <Card edge={tone} style={styles.card}>
      <View>
        <View style={styles.line}>
          <Text variant="subheading" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Pill tone={tone} label={serviceState(first, t, format)} />
        </View>
        <Text variant="small" color="muted">
          {serviceDeadline(service, t, format)}
        </Text>
      </View>
      <ProgressBar label={name} value={first.used} tone={tone} />
      {mayWrite && (
        <Button
          variant={first.urgency === 'later' ? 'outline' : 'tinted'}
          size="small"
          icon="checkmark"
          label={t('maintenance.logDone')}
          accessibilityLabel={`${t('maintenance.logDone')}: ${name}`}
          onPress={() =>
            navigation.navigate('MaintenanceForm', { vehicleId: record.vehicleId, repeatOfId: record.id })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, padding: space.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  name: { flex: 1 },
});
