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
}

/** A row that scrolls sideways and keeps the chosen option in its middle. */
export function OptionStrip<Value extends OptionValue>({
  value,
  ...props
}: OptionStripProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const width = useRef(0);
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
