import type { ScreenSet } from '../navigation/screenSet';

export const garageScreens = {} satisfies ScreenSet;
