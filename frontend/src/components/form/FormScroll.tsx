import { createContext, useCallback, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { space } from '../../theme';
import { ScreenScroll } from '../ui';

type FrameRef = RefObject<View | null>;

interface FormScrollProps {
  children: ReactNode;
}

export const RevealContext = createContext<(frame: FrameRef) => void>(() => undefined);

/** Scrolls a field into view when it asks, and again when the keyboard takes some of the room. */
export function FormScroll({ children }: FormScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const latest = useRef<FrameRef>(null);

  const reveal = useCallback((frame: FrameRef) => {
    latest.current = frame;
    if (!content.current || viewport.current.height === 0) return;
    frame.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const least = top + height + space.xxl - viewport.current.height;
      const y = Math.min(top, Math.max(least, viewport.current.top));
      if (y !== viewport.current.top) scroller.current?.scrollTo({ y });
    });
  }, []);

  return (
    <ScreenScroll
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        const shrank = nativeEvent.layout.height < viewport.current.height;
        viewport.current.height = nativeEvent.layout.height;
        if (shrank && latest.current) reveal(latest.current);
      }}
    >
      <View ref={content} collapsable={false} style={styles.fields}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ fields: { flexGrow: 1, gap: space.lg } });
