import type { ElevationProfile, RouteFigures } from '@odomark/core';
import { useId, useState, type ReactElement } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { useTheme } from '../../theme';
import { Plot, type PlotArea } from '../charts/Plot';
import { roundTicks } from '../charts/ticks';
import { roundDistance, smallUnitM } from '../map/scale';
import { Card, Text } from '../ui';

interface ElevationChartProps {
  profile: ElevationProfile;
  figures: RouteFigures;
}

type Sample = ElevationProfile['samples'][number];

/** Keeps the noise of a flat road from looking like mountains. */
const LEAST_TICK_M = 10;
const LAST_MARK_AT = 0.92;

export function ElevationChart({ profile, figures }: ElevationChartProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [chosen, setChosen] = useState<Sample>();
  const { samples, lengthM, lowestM, highestM } = profile;

  const unitM = smallUnitM(format);
  const ticks = roundTicks(lowestM / unitM, highestM / unitM, LEAST_TICK_M / unitM).map(
    (tick) => tick * unitM,
  );
  const step = roundDistance(lengthM / 3, format);
  const marks = (lengthM * LAST_MARK_AT >= 5 * step.metres ? [0, 2, 4, 6] : [0, 1, 2, 3, 4])
    .map((count) => ({ at: (count * step.metres) / lengthM, label: step.label(count) }))
    .filter(({ at }) => at <= LAST_MARK_AT);
  const summary = t('routes.elevation.summary', {
    lowest: format.elevation(lowestM).text,
    highest: format.elevation(highestM).text,
    gain: format.elevation(figures.elevationGainM).text,
    loss: format.elevation(figures.elevationLossM).text,
  });

  return (
    <Card>
      <Text variant="small" color="muted">
        {summary}
      </Text>
      <Plot
        summary={`${t('routes.elevation.title')}. ${summary}`}
        ticks={ticks}
        tickLabel={(tick) => format.elevation(tick).text}
        marks={marks}
        onTap={(at) =>
          setChosen(samples.find((sample) => sample.distanceM >= at * lengthM) ?? samples.at(-1))
        }
      >
        {(area) => <Hills {...area} profile={profile} chosen={chosen} floorM={ticks[0] ?? lowestM} />}
      </Plot>
      {chosen && (
        <Text variant="label" center>
          {t('routes.elevation.at', {
            altitude: format.elevation(chosen.altitudeM).text,
            distance: format.distance(chosen.distanceM).text,
          })}
        </Text>
      )}
    </Card>
  );
}

interface HillsProps extends PlotArea {
  profile: ElevationProfile;
  chosen: Sample | undefined;
  floorM: number;
}

function Hills({ width, y, profile: { samples, lengthM }, chosen, floorM }: HillsProps): ReactElement {
  const { colors, tones } = useTheme();
  const fade = useId();
  const x = (sample: Sample): number => (sample.distanceM / lengthM) * width;
  const ridge = samples
    .map((sample) => `${x(sample).toFixed(1)} ${y(sample.altitudeM).toFixed(1)}`)
    .join('L');
  return (
    <>
      <Defs>
        <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={tones.brand.solid} stopOpacity={0.35} />
          <Stop offset={1} stopColor={tones.brand.solid} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={`M${ridge}V${y(floorM)}H${samples[0] ? x(samples[0]) : 0}Z`} fill={`url(#${fade})`} />
      <Path d={`M${ridge}`} fill="none" stroke={tones.brand.solid} strokeWidth={2} strokeLinejoin="round" />
      {chosen && (
        <>
          <Line
            x1={x(chosen)}
            x2={x(chosen)}
            y1={y(chosen.altitudeM)}
            y2={y(floorM)}
            stroke={tones.brand.solid}
          />
          <Circle
            cx={x(chosen)}
            cy={y(chosen.altitudeM)}
            r={6}
            fill={tones.brand.solid}
            stroke={colors.card}
            strokeWidth={2}
          />
        </>
      )}
    </>
  );
}
