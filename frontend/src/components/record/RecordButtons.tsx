import { useNavigation } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import {
  discardRecording,
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
  useDrive,
  useRecording,
} from '../../recording';
import { shadow, space } from '../../theme';
import { Button, showToast } from '../ui';

interface RecordButtonsProps {
  /** Missing while a drive cannot start. */
  vehicleId: string | undefined;
  hasPermission: boolean;
}

/** A driver feels that the tap landed without looking. */
function felt(action: () => Promise<void> | undefined): () => Promise<void> | undefined {
  return () => {
    void impactAsync();
    return action();
  };
}

export function RecordButtons({ vehicleId, hasPermission }: RecordButtonsProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const status = useDrive((drive) => drive.status);

  async function stop(): Promise<void> {
    await stopRecording();
    if (useRecording.getState().drive?.segments.length !== 0) return navigation.navigate('SaveRoute');
    await discardRecording();
    showToast(t('record.nothingRecorded'), 'info');
  }

  if (status === null) {
    const canStart = hasPermission && vehicleId !== undefined;
    const start = felt(() => (canStart ? startRecording(vehicleId) : undefined));
    return (
      <Button
        size="large"
        icon="play"
        label={t('record.start')}
        disabled={!canStart}
        onPress={start}
        style={canStart && styles.start}
      />
    );
  }

  const shared = { size: 'large', style: styles.half } as const;
  return (
    <View style={styles.pair}>
      {status === 'recording' ? (
        <Button
          {...shared}
          variant="tinted"
          icon="pause"
          label={t('record.pause')}
          onPress={felt(pauseRecording)}
        />
      ) : (
        <Button
          {...shared}
          variant={status === 'paused' ? 'primary' : 'tinted'}
          icon="play"
          label={t('record.resume')}
          disabled={!hasPermission}
          onPress={felt(resumeRecording)}
        />
      )}
      {status === 'stopped' ? (
        <Button {...shared} icon="checkmark" label={t('record.finish')} onPress={stop} />
      ) : (
        <Button {...shared} variant="danger" icon="stop" label={t('record.stop')} onPress={felt(stop)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  start: { boxShadow: shadow.glow },
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1, paddingHorizontal: space.sm },
});
