import type { MapService } from '../../device/map';
import { SvgRouteMap } from './SvgRouteMap';

export const svgMap: MapService = { RouteMap: SvgRouteMap, Snapshot: null };
