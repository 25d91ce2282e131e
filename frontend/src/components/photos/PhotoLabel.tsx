import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, type IconName } from '../../theme';
import { Icon, Text } from '../ui';

interface PhotoLabelProps {
  icon?: IconName;
  text?: string;
}

/** A dark badge in the lower right corner of a photo. */
export function PhotoLabel({ icon = 'camera', text }: PhotoLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Icon name={icon} size={14} color="onSolid" />
      {text !== undefined && (
        <Text variant="caption" color="onSolid">
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
