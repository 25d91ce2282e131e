import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { elapsedSecondsAt, signalAt, type DriveView } from '../../recording';
import { space, type Tone } from '../../theme';
import { Card, Text, TileGrid } from '../ui';

interface LiveFiguresProps {
  drive: DriveView | null;
  now: number;
}

export function LiveFigures({ drive, now }: LiveFiguresProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const speed = format.speed(drive?.reading?.speedKmh ?? 0);
  const isSpeedUnknown = drive?.status === 'recording' && signalAt(drive, now) !== 'good';
  return (
    <TileGrid>
      <LiveTile
        huge
        tone="brand"
        label={t('record.distance')}
        {...format.distance(drive?.totals.distanceM ?? 0, 2)}
      />
      <LiveTile
        tone="blue"
        label={t('record.duration')}
        value={format.clock(drive ? elapsedSecondsAt(drive, now) : 0)}
      />
      <LiveTile
        tone="green"
        label={t('record.speed')}
        value={isSpeedUnknown ? '—' : speed.value}
        unit={speed.unit}
      />
    </TileGrid>
  );
}

interface LiveTileProps {
  label: string;
  value: string;
  unit?: string;
  tone: Tone;
  huge?: boolean;
}

function LiveTile({ label, value, unit, tone, huge }: LiveTileProps): ReactElement {
  return (
    <Card edge={tone} style={[styles.tile, huge && styles.wide]}>
      <View accessible>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text variant={huge ? 'figureHuge' : 'figureLarge'} numberOfLines={1} adjustsFontSizeToFit>
          {value}
          {unit ? <Text nested variant={huge ? 'heading' : 'label'} color="muted">{` ${unit}`}</Text> : null}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: space.sm, paddingRight: space.xs },
  wide: { flexBasis: '100%' },
});
