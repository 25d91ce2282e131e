import type { ScreenSet } from '../navigation/screenSet';

export const recordScreens = {} satisfies ScreenSet;
