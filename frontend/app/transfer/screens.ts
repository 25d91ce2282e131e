import type { ScreenSet } from '../navigation/screenSet';

export const transferScreens = {} satisfies ScreenSet;
