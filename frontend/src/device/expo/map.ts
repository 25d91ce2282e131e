import type { MapService } from '../map';
import { MapSnapshot } from './MapSnapshot';
import { NativeRouteMap } from './NativeRouteMap';

export const expoMap: MapService = { RouteMap: NativeRouteMap, Snapshot: MapSnapshot };
