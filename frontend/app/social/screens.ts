import type { ScreenSet } from '../navigation/screenSet';

export const socialScreens = {} satisfies ScreenSet;
