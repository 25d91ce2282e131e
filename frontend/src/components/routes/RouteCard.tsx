import type { Route } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../format';
import { space } from '../../theme';
import { Card, Text } from '../ui';
import { RouteBand } from './RouteBand';
import { RouteMarks } from './RouteMarks';
import { RouteThumbnail } from './RouteThumbnail';

export const RouteCard = memo(function RouteCard({ route }: { route: Route }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Card onPress={() => navigation.navigate('RouteDetail', { id: route.id })} style={styles.card}>
      <View style={styles.top}>
        <RouteThumbnail route={route} />
        <View style={styles.words}>
          <View>
            <Text variant="subheading" numberOfLines={2}>
              {route.title}
            </Text>
            <Text variant="small" color="muted">
              {format.dateTime(route.startedAt)}
            </Text>
          </View>
          <RouteMarks route={route} />
        </View>
      </View>
      <RouteBand figures={route} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.sm },
});
