import type { ScreenSet } from '../navigation/screenSet';

export const routesScreens = {} satisfies ScreenSet;
