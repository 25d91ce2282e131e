import type { ComponentType } from 'react';
import { garageScreens } from '../garage/screens';
import { profileScreens } from '../profile/screens';
import { recordScreens } from '../record/screens';
import { routesScreens } from '../routes/screens';
import { socialScreens } from '../social/screens';
import { transferScreens } from '../transfer/screens';
import type { StackParams, TabParams } from './params';

const TAB_NAMES: readonly string[] = ['Record', 'Routes', 'Garage', 'Profile'] satisfies (keyof TabParams)[];

// `ScreenSet` has already matched each screen's props to its name. The tabs come in this order.
const screens: [string, unknown][] = Object.entries({
  ...recordScreens,
  ...routesScreens,
  ...garageScreens,
  ...profileScreens,
  ...socialScreens,
  ...transferScreens,
});

export const tabScreens = screens.filter(([name]) => TAB_NAMES.includes(name)) as [
  keyof TabParams,
  ComponentType,
][];
export const stackScreens = screens.filter(([name]) => !TAB_NAMES.includes(name)) as [
  keyof StackParams,
  ComponentType,
][];
