import type { ScreenSet } from '../navigation/screenSet';
import { RecordScreen } from './RecordScreen';
import { SaveRouteScreen } from './SaveRouteScreen';

export const recordScreens = { Record: RecordScreen, SaveRoute: SaveRouteScreen } satisfies ScreenSet;
