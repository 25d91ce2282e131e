import type { Segment } from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { services } from '../../device/services';
import { useT } from '../../i18n';
import { radius, shadow, space, themedStyles } from '../../theme';
import { Card, IconButton, Overlay } from '../ui';

interface RouteMapCardProps {
  title: string;
  segments: readonly Segment[];
}

export function RouteMapCard({ title, segments }: RouteMapCardProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { RouteMap } = services().map;

  const label = t('routes.map.label', { title });
  const close = (): void => setIsExpanded(false);
  return (
    <Card padded={false} style={styles.card}>
      <RouteMap segments={segments} label={label} inPage />
      <IconButton
        icon="expand"
        label={t('routes.map.expand')}
        onPress={() => setIsExpanded(true)}
        style={styles.corner}
      />
      {isExpanded && (
        <Overlay label={label} onClose={close}>
          <SafeAreaView style={styles.page}>
            <View style={styles.page}>
              <RouteMap segments={segments} label={label} />
              <IconButton icon="close" label={t('common.close')} onPress={close} style={styles.corner} />
            </View>
          </SafeAreaView>
        </Overlay>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { height: 300, borderRadius: radius.panel },
  page: { flex: 1, backgroundColor: colors.card },
  corner: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
}));
