import { decodeTrack } from '@odomark/core';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { services } from '../../device/services';
import { useRoutes } from '../../store/entries';
import { keepSnapshot, pruneSnapshots, useWantedSnapshot } from '../../store/snapshots';

/** One unseen map that pictures the cards on screen in turn. A map in every row can crash a phone. */
export function SnapshotTaker(): ReactElement | null {
  const { Snapshot } = services().map;
  const routes = useRoutes();
  const wanted = useWantedSnapshot();
  const segments = useMemo(() => decodeTrack(wanted?.thumbnail ?? ''), [wanted]);

  useEffect(() => void pruneSnapshots(routes), [routes]);

  if (!Snapshot || !wanted) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <Snapshot key={wanted.file} segments={segments} onTaken={(uri) => keepSnapshot(wanted.file, uri)} />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', opacity: 0, pointerEvents: 'none' } });
