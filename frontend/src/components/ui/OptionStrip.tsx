import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Option, OptionValue, PickerProps } from './option';

interface OptionStripProps<Value extends OptionValue> extends Omit<PickerProps<Value>, 'onChange'> {
  role: 'radiogroup' | 'tablist';
  style?: StyleProp<ViewStyle>;
  rowStyle: StyleProp<ViewStyle>;
  renderOption(option: Option<Value>): ReactElement;
  /** Hears whether part of the row lies beyond the right edge. */
  onOverflow?(overflows: boolean): void;
}

// The row's own padding may stay out of sight.
const SLACK = 16;

/** A row that scrolls sideways and keeps the chosen option in its middle. */
export function OptionStrip<Value extends OptionValue>({
  value,
  ...props
}: OptionStripProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const width = useRef(0);
  const row = useRef({ width: 0, scrolled: 0 });
  const places = useRef(new Map<Value | null, LayoutRectangle>());

  const centre = useCallback(
    (animated: boolean) => {
      const place = places.current.get(value);
      if (!place || width.current === 0) return;
      scroller.current?.scrollTo({ x: Math.max(0, place.x + (place.width - width.current) / 2), animated });
    },
    [value],
  );

  useEffect(() => centre(true), [centre]);

  function reportOverflow(): void {
    props.onOverflow?.(row.current.width - row.current.scrolled > width.current + SLACK);
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, props.style]}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
        centre(false);
        reportOverflow();
      }}
      onContentSizeChange={(rowWidth) => {
        row.current.width = rowWidth;
        reportOverflow();
      }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        row.current.scrolled = nativeEvent.contentOffset.x;
        reportOverflow();
      }}
    >
      <View role={props.role} aria-label={props.label} style={[styles.row, props.rowStyle]}>
        {props.options.map((option) => (
          <View
            key={option.value}
            onLayout={({ nativeEvent }) => {
              places.current.set(option.value, nativeEvent.layout);
              if (option.value === value) centre(false);
            }}
          >
            {props.renderOption(option)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 }, row: { flexDirection: 'row' } });
