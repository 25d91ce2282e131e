import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncLook, type SyncLook } from '../../hooks/useSyncLook';
import { useT } from '../../i18n';
import { useAttentionCount } from '../../store/attention';
import { useSyncStatus } from '../../store/syncStatus';
import { TOUCH_TARGET, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SyncIndicator(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const count = useAttentionCount();
  const { storageProblem } = useSyncStatus();
  const syncLook = useSyncLook();
  const problem =
    count > 0 ? t('common.syncState.attention', { count }) : storageProblem && t('common.syncState.storage');
  const { label, icon, tone }: SyncLook = problem
    ? { label: problem, icon: 'alert-circle', tone: 'red' }
    : syncLook;
  const color = tone === 'neutral' ? 'muted' : tone;
  return (
    <Touchable onPress={() => navigation.navigate('NeedsAttention')} style={styles.indicator}>
      <Icon name={icon} size={15} color={color} />
      <Text
        variant={tone === 'neutral' ? 'small' : 'label'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A full-size target that takes the room of one line of text.
  indicator: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    marginVertical: -13,
    paddingVertical: 13,
  },
  label: { flexShrink: 1 },
});
