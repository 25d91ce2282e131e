import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { radius, space } from '../../../theme';
import { Button, Card, Icon, Pill, Text } from '../../ui';
import { URGENCY_TONES } from './due';
import type { Alert } from './useAlerts';

interface AlertListProps {
  alerts: readonly Alert[];
}

const MOST_LINES = 4;

export function AlertList({ alerts }: AlertListProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const [expanded, setExpanded] = useState(false);
  const shown = expanded || alerts.length <= MOST_LINES ? alerts : alerts.slice(0, MOST_LINES - 1);

  return (
    <View style={styles.list}>
      {shown.map(({ id, vehicleId, tab, urgency, title, detail, state }) => (
        <Card
          key={id}
          edge={URGENCY_TONES[urgency]}
          onPress={() => navigation.navigate('Vehicle', { id: vehicleId, tab })}
          style={styles.alert}
        >
          <View style={styles.line}>
            <Icon
              name={urgency === 'overdue' ? 'alert-circle' : 'warning'}
              size={16}
              color={URGENCY_TONES[urgency]}
            />
            <Text variant="label" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Pill label={state} tone={URGENCY_TONES[urgency]} />
          </View>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        </Card>
      ))}
      {shown.length < alerts.length && (
        <Button
          variant="ghost"
          size="small"
          label={t('garage.alerts.more', { count: alerts.length - shown.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  alert: { gap: 0, paddingVertical: space.sm, paddingHorizontal: 10, borderRadius: radius.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
