import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';

interface Reveal {
  /** Stays true until the closing animation has ended. */
  mounted: boolean;
  progress: Animated.Value;
}

export function useReveal(visible: boolean, onHidden?: () => void): Reveal {
  const [progress] = useState(() => new Animated.Value(0));
  const [mounted, setMounted] = useState(visible);
  if (visible && !mounted) setMounted(true);

  const hide = useEffectEvent(() => {
    setMounted(false);
    onHidden?.();
  });

  useEffect(() => {
    if (!mounted) return undefined;
    const duration = visible ? 220 : 140;
    const easing = Easing.out(Easing.cubic);
    Animated.timing(progress, { toValue: Number(visible), duration, easing, useNativeDriver: true }).start();
    if (visible) return undefined;
    // An animation whose view goes away never reports its end.
    const timer = setTimeout(() => hide(), duration);
    return () => clearTimeout(timer);
  }, [mounted, progress, visible]);

  return { mounted, progress };
}
