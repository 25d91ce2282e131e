import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { space, textStyles, useTheme } from '../../theme';
import { Text } from '../ui';

export interface PlotArea {
  width: number;
  /** From a value to its height in the drawing. */
  y(value: number): number;
}

interface PlotProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** Lowest first. */
  ticks: number[];
  tickLabel(tick: number): string;
  /** Each is centred on its share of the width, from 0 to 1. */
  marks: { at: number; label: string }[];
  onTap(at: number): void;
  children(area: PlotArea): ReactNode;
}

const HEIGHT = 156;
const INSET = textStyles.caption.lineHeight / 2;
const MARK_WIDTH = 64;

/** Axes and gridlines around a drawing. */
export function Plot({ summary, ticks, tickLabel, marks, onTap, children }: PlotProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lowest = ticks[0] ?? 0;
  const span = (ticks.at(-1) ?? 1) - lowest;
  const y = (value: number): number => HEIGHT - INSET - ((value - lowest) / span) * (HEIGHT - 2 * INSET);

  return (
    <View accessible role="img" aria-label={summary} style={styles.plot}>
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            {tickLabel(tick)}
          </Text>
        ))}
      </View>
      <View
        style={styles.area}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          onTap(Math.min(Math.max(nativeEvent.locationX / width, 0), 1))
        }
      >
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <Line key={tick} x1={0} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
          ))}
          {width > 0 && children({ width, y })}
        </Svg>
        {marks.map(({ at, label }) => (
          <Text
            key={at}
            variant="caption"
            color="muted"
            center
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={[styles.mark, { left: at * width - MARK_WIDTH / 2 }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: space.sm },
  ticks: {
    height: HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  area: { flex: 1, height: HEIGHT + 2 * INSET, marginRight: space.xs, pointerEvents: 'box-only' },
  mark: { position: 'absolute', top: HEIGHT, width: MARK_WIDTH },
});
