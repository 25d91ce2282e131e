import type { ScreenSet } from '../navigation/screenSet';
import { RouteDetailScreen } from './RouteDetailScreen';
import { RouteFormScreen } from './RouteFormScreen';
import { RoutePreviewScreen } from './RoutePreviewScreen';
import { RoutesScreen } from './RoutesScreen';

export const routesScreens = {
  Routes: RoutesScreen,
  RouteDetail: RouteDetailScreen,
  RouteForm: RouteFormScreen,
  RoutePreview: RoutePreviewScreen,
} satisfies ScreenSet;
