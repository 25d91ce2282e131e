import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Polyline, Rect } from 'react-native-svg';
import { useFormat } from '../../format';
import { space, useTheme } from '../../theme';
import { Card, Text } from '../ui';
import { Plot, type PlotArea } from './Plot';
import { roundTicks } from './ticks';

export interface ChartPoint {
  value: number;
  /** Under the axis. */
  mark: string;
  /** Above the chart while the point is chosen, beside `text`. */
  label: string;
  text: string;
}

interface SeriesChartProps {
  shape: 'bars' | 'line';
  title: string;
  points: ChartPoint[];
}

interface ShapeProps extends PlotArea {
  values: number[];
  chosen: number;
}

const MOST_MARKS = { bars: 6, line: 4 };
const MOST_DOTS = 30;
const MOST_SPOKEN = 12;
const WIDEST_BAR = 36;

/** The share of the width left free on each side, so that the outer dots are whole. */
const MARGIN = 0.025;

function centreOf(index: number, count: number): number {
  return MARGIN + ((index + 0.5) / count) * (1 - 2 * MARGIN);
}

function indexAt(at: number, count: number): number {
  return Math.max(0, Math.floor(((at - MARGIN) / (1 - 2 * MARGIN)) * count));
}

/** A chart whose value shows on a tap. It opens on the last point that has one. */
export function SeriesChart({ shape, title, points }: SeriesChartProps): ReactElement {
  const format = useFormat();
  const [tapped, setTapped] = useState<number>();
  const values = points.map((point) => point.value);
  const chosen = Math.min(tapped ?? values.findLastIndex((value) => value > 0), points.length - 1);
  const markEvery = Math.ceil(points.length / MOST_MARKS[shape]);
  const Shape = shape === 'bars' ? Bars : Trend;

  return (
    <Card>
      <View style={styles.readout}>
        <Text variant="small" color="muted">
          {points[chosen]?.label}
        </Text>
        <Text variant="subheading">{points[chosen]?.text}</Text>
      </View>
      <Plot
        summary={[title, ...points.slice(-MOST_SPOKEN).map(({ label, text }) => `${label}: ${text}`)].join(
          '. ',
        )}
        ticks={roundTicks(shape === 'bars' ? 0 : Math.min(...values) * 0.98, Math.max(...values) * 1.02, 0.5)}
        tickLabel={(tick) => format.number(tick, 1)}
        marks={points
          .map((point, index) => ({ at: centreOf(index, points.length), label: point.mark }))
          .filter((_, index) => index % markEvery === Math.floor((markEvery - 1) / 2))}
        onTap={(at) => setTapped(indexAt(at, points.length))}
      >
        {(area) => <Shape {...area} values={values} chosen={chosen} />}
      </Plot>
    </Card>
  );
}

function Bars({ width, y, values, chosen }: ShapeProps): ReactElement[] {
  const { tones } = useTheme();
  const barWidth = Math.min(WIDEST_BAR, (width / values.length) * 0.7);
  return values.map((value, index) => (
    <Rect
      key={index}
      x={centreOf(index, values.length) * width - barWidth / 2}
      y={y(value)}
      width={barWidth}
      height={y(0) - y(value)}
      rx={3}
      fill={tones.brand.solid}
      opacity={index === chosen ? 1 : 0.65}
    />
  ));
}

function Trend({ width, y, values, chosen }: ShapeProps): ReactElement {
  const { colors, tones } = useTheme();
  const dots = values.map((value, index) => ({ cx: centreOf(index, values.length) * width, cy: y(value) }));
  const stroke = { stroke: tones.brand.solid, strokeWidth: 2 };
  return (
    <>
      <Polyline
        points={dots.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
        fill="none"
        strokeLinejoin="round"
        {...stroke}
      />
      {dots.length <= MOST_DOTS &&
        dots.map((dot) => <Circle key={dot.cx} {...dot} r={3} fill={colors.card} {...stroke} />)}
      <Circle {...dots[chosen]} r={6} fill={tones.brand.solid} />
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
