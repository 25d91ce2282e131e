import type { Segment } from '@odomark/core';
import type { ComponentType } from 'react';

export interface RouteMapProps {
  segments: readonly Segment[];
  /** Follows the last point instead of framing the whole route. */
  live?: boolean;
  /** The map lies in a page that scrolls. */
  inPage?: boolean;
  label: string;
}

export interface MapSnapshotProps {
  segments: readonly Segment[];
  /** A picture that lasts until this resolves, or null when none could be taken. */
  onTaken(uri: string | null): Promise<void>;
}

export interface MapService {
  /** Fills its parent. */
  RouteMap: ComponentType<RouteMapProps>;
  /** Null where there are no map tiles to picture. */
  Snapshot: ComponentType<MapSnapshotProps> | null;
}
