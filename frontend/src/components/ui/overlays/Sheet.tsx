import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../../i18n';
import { CONTENT_WIDTH, radius, space, themedStyles } from '../../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { useReveal } from './useReveal';

export interface SheetControl {
  visible: boolean;
  onClose(): void;
  /** Called once the sheet has slid away. */
  onHidden?(): void;
}

interface SheetProps extends SheetControl {
  title: string;
  /** Fixed beneath the title. A sheet that has one keeps its full height while its list is filtered. */
  search?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  onHidden,
  search,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const t = useT();
  const insets = useSafeAreaInsets();
  const { mounted, progress } = useReveal(visible, onHidden);
  if (!mounted) return null;

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [80, 0] });
  const placement = { marginTop: insets.top + space.xxl, paddingBottom: insets.bottom + space.sm };
  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View style={[styles.scrim, { opacity: progress }, !visible && styles.leaving]}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.stage}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
          <Animated.View
            style={[styles.sheet, Boolean(search) && styles.tall, placement, { transform: [{ translateY }] }]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
            </View>
            {search ? <View style={styles.part}>{search}</View> : null}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.part}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  leaving: { pointerEvents: 'none' },
  stage: { flex: 1, justifyContent: 'flex-end' },
  outside: { position: 'absolute', inset: 0 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md },
  part: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
}));
