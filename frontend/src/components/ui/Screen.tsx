import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, space, themedStyles } from '../../theme';
import { StackHeader, TabHeader, type HeaderProps } from './ScreenHeader';
import { ScreenScroll } from './ScreenScroll';

interface ScreenProps extends Partial<HeaderProps> {
  /** `close` draws a cross in place of the arrow. */
  back?: boolean | 'close';
  scroll?: boolean;
  /** Fixed beneath the header. */
  top?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  back,
  scroll = true,
  top,
  footer,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = inTab ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom,
  };
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-paddingBottom} style={styles.page}>
      <View style={[styles.column, safeArea]}>
        {back && <StackHeader {...header} title={title ?? ''} closes={back === 'close'} />}
        {!back && title !== undefined && <TabHeader {...header} title={title} />}
        {top}
        <View style={styles.body}>{scroll ? <ScreenScroll>{children}</ScreenScroll> : children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
