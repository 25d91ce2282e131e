import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useT } from '../../i18n';
import { radius, space, themedStyles } from '../../theme';

interface SkeletonProps {
  height?: number;
}

interface SkeletonListProps {
  count?: number;
  height?: number;
}

export function Skeleton({ height = 80 }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0.7));

  useEffect(() => {
    const fades = [0.3, 0.7].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View style={[styles.block, { height, opacity }]} />;
}

export function SkeletonList({ count = 3, height }: SkeletonListProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  block: { borderRadius: radius.card, backgroundColor: colors.skeleton },
  list: { gap: space.md },
}));
