import { useEffect, type ReactElement } from 'react';
import { Animated, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space, themedStyles, type IconName, type Tone } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useToast, type ToastKind } from './toast';
import { useReveal } from './useReveal';

const LOOKS: Record<ToastKind, { icon: IconName; tone: Tone; shownMs: number }> = {
  success: { icon: 'checkmark-circle', tone: 'green', shownMs: 3000 },
  info: { icon: 'information-circle', tone: 'brand', shownMs: 5000 },
  error: { icon: 'alert-circle', tone: 'red', shownMs: 7000 },
};

/** Clears the tab bar and a form's Save button. */
const LIFT = 88;

export function ToastView(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, visible } = useToast();
  const { mounted, progress } = useReveal(visible);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => useToast.setState({ visible: false }), LOOKS[toast.kind].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.stage}>
      {mounted && toast && (
        <Animated.View
          role="status"
          style={[styles.toast, { opacity: progress, marginBottom: insets.bottom + LIFT }]}
        >
          <Icon name={LOOKS[toast.kind].icon} color={LOOKS[toast.kind].tone} />
          <Text variant="label" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.gutter,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  message: { flexShrink: 1 },
}));
