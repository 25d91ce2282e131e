import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../i18n';
import { radius, shadow, space, themedStyles } from '../../theme';
import { IconButton } from '../ui';

interface MapButtonsProps {
  onRecentre?(): void;
  onZoom?(zoom: number): void;
}

export function MapButtons({ onRecentre, onZoom }: MapButtonsProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {onRecentre && (
        <IconButton icon="locate" color="brand" label={t('routes.map.recentre')} onPress={onRecentre} />
      )}
      {onZoom && <IconButton icon="add" label={t('routes.map.zoomIn')} onPress={() => onZoom(2)} />}
      {onZoom && <IconButton icon="remove" label={t('routes.map.zoomOut')} onPress={() => onZoom(1 / 2)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  buttons: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
}));
