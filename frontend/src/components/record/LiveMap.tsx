import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { services } from '../../device/services';
import { useT } from '../../i18n';
import { signalAt, type DriveView } from '../../recording';
import { radius, shadow, space, themedStyles } from '../../theme';
import { Card, Pill, Text } from '../ui';

interface LiveMapProps {
  drive: DriveView | null;
  now: number;
}

const NO_SEGMENTS: DriveView['segments'] = [];
const STATUS_TONES = { ready: 'green', recording: 'red', paused: 'amber', stopped: 'amber' } as const;
const SIGNAL_TONES = { searching: 'neutral', good: 'green', weak: 'amber', lost: 'red' } as const;
/** On a lower phone, the hint would cover the position on the map. */
const LEAST_HEIGHT_FOR_HINT = 660;

export function LiveMap({ drive, now }: LiveMapProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  // A map behind another tab would go on using the GPS and drawing.
  const isFocused = useIsFocused();
  const { RouteMap } = services().map;
  const hasRoom = useWindowDimensions().height >= LEAST_HEIGHT_FOR_HINT;
  const status = drive?.status ?? 'ready';
  const signal = drive?.status === 'recording' && signalAt(drive, now);
  return (
    <Card padded={false} style={styles.card}>
      {isFocused && (
        <RouteMap
          live={status !== 'stopped'}
          inPage
          segments={drive?.segments ?? NO_SEGMENTS}
          label={t('record.liveMap')}
        />
      )}
      <View aria-live="polite" style={styles.pills}>
        <Pill label={t(`record.status.${status}`)} tone={STATUS_TONES[status]} />
        {signal && <Pill icon="cellular" label={t(`record.signal.${signal}`)} tone={SIGNAL_TONES[signal]} />}
      </View>
      {!drive && hasRoom && (
        <View style={styles.hint}>
          <Text variant="caption" color="muted" center>
            {t('record.readyHint')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexGrow: 1, minHeight: 142, justifyContent: 'space-between', borderRadius: radius.panel },
  pills: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    margin: space.sm,
    padding: space.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
    pointerEvents: 'none',
  },
  hint: {
    alignSelf: 'center',
    // Clear of the map provider's mark, which has to stay visible.
    marginBottom: 32,
    marginHorizontal: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
}));
