import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { useTheme } from '../../theme';
import type { MapSnapshotProps } from '../map';
import { regionOf, RouteLines } from './mapShapes';

const SIZE = { width: 160, height: 160 };
/** Without a connection the tiles never load, and the map never says so. */
const GIVE_UP_AFTER_MS = 15_000;

export function MapSnapshot({ segments, onTaken }: MapSnapshotProps): ReactElement {
  const { dark } = useTheme();
  const map = useRef<MapView>(null);
  const region = regionOf(segments);
  const giveUp = useEffectEvent(() => onTaken(null));

  useEffect(() => {
    const timer = setTimeout(() => giveUp(), GIVE_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  async function handOver(path: string): Promise<void> {
    // iOS gives a bare path, and in the documents folder, where a picture of someone's street would stay for good.
    const picture = new File(path.startsWith('/') ? `file://${path}` : path);
    await onTaken(picture.uri);
    if (picture.exists) picture.delete();
  }

  function take(): void {
    map.current
      ?.takeSnapshot({
        ...(Platform.OS === 'ios' && SIZE),
        region,
        format: 'jpg',
        quality: 0.7,
        result: 'file',
      })
      .then(handOver, () => onTaken(null));
  }

  return (
    <MapView
      ref={map}
      liteMode
      style={SIZE}
      initialRegion={region}
      toolbarEnabled={false}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // Apple's snapshotter loads its own tiles. Google's pictures the view, so that has to be drawn first.
      {...(Platform.OS === 'ios' ? { onMapReady: take } : { onMapLoaded: take })}
    >
      <RouteLines segments={segments} />
    </MapView>
  );
}
