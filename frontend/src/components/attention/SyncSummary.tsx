import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncLook } from '../../hooks/useSyncLook';
import { useT } from '../../i18n';
import { useAttentionCount } from '../../store/attention';
import { syncNow } from '../../store/online';
import { useSyncStatus } from '../../store/syncStatus';
import { space } from '../../theme';
import { Banner, IconButton, Row, RowGroup } from '../ui';

export function SyncSummary(): ReactElement {
  const t = useT();
  const { state, unsent, storageProblem } = useSyncStatus();
  const look = useSyncLook();
  const refused = useAttentionCount();
  const status = state === 'done' && refused > 0 ? 'restDone' : state;
  return (
    <View style={styles.summary}>
      <RowGroup>
        <Row
          {...look}
          hint={
            state === 'offline' && unsent > 0
              ? t('attention.status.kept', { count: unsent })
              : t(`attention.status.${status}`)
          }
          right={
            <IconButton icon="refresh" variant="outline" label={t('attention.syncNow')} onPress={syncNow} />
          }
        />
      </RowGroup>
      {storageProblem ? (
        <Banner tone="red" title={t('common.syncState.storage')} message={storageProblem} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md, marginBottom: space.lg } });
