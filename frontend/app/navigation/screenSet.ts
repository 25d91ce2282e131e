import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { ScreenProps, StackParams, TabParams } from './params';

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

/** An area's screens by route name, tabs and stack screens alike. */
export type ScreenSet = { [Name in keyof TabParams]?: ComponentType<TabScreenProps<Name>> } & {
  [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>>;
};
