import type { SharedRoute } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { useProfile } from '../../store/account';
import { space } from '../../theme';
import { RouteBand } from '../routes/RouteBand';
import { RouteBanner } from '../routes/RouteBanner';
import { VisibilityPill } from '../routes/VisibilityPill';
import { Card, Tag, Text, Touchable } from '../ui';
import { RouteAuthor } from './RouteAuthor';

interface SharedRouteCardProps {
  route: SharedRoute;
}

export function SharedRouteCard({ route }: SharedRouteCardProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const isOwn = useProfile()?.id === route.userId;
  const photoCount = route.photoKeys.length;
  return (
    <Card style={styles.card}>
      <RouteAuthor route={route} />
      <Touchable
        onPress={() => navigation.navigate(isOwn ? 'RouteDetail' : 'SharedRoute', { id: route.id })}
        style={styles.route}
      >
        <RouteBanner thumbnail={route.thumbnail} />
        <View style={styles.heading}>
          <Text variant="subheading" numberOfLines={2} style={styles.title}>
            {route.title}
          </Text>
          {photoCount > 0 && <Tag icon="camera" label={t('social.photos', { count: photoCount })} />}
          <VisibilityPill visibility={route.visibility} />
        </View>
        {route.thumbnail !== '' && <RouteBand figures={route} />}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  route: { gap: 10 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
