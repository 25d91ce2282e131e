import type { ScreenSet } from '../navigation/screenSet';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const transferScreens = { Export: ExportScreen, Import: ImportScreen } satisfies ScreenSet;
