import { StackActions, createNavigationContainerRef, type StackActionType } from '@react-navigation/native';
import type { StackParams } from './params';

export const navigationRef = createNavigationContainerRef<StackParams>();

let waiting: StackActionType | null = null;

/** For links and notifications. The screen waits until the app has started and someone is signed in. */
export function openScreen<Name extends keyof StackParams>(name: Name, params: StackParams[Name]): void {
  // A push, because navigating would hand the params to a form of the same name that is already open.
  waiting = name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params);
  openWaitingScreen();
}

export function openWaitingScreen(): void {
  if (!waiting || !navigationRef.isReady() || !navigationRef.getRootState()?.routeNames.includes('Tabs'))
    return;
  const action = waiting;
  waiting = null;
  navigationRef.dispatch(action);
}

/** True while the user has gone nowhere since signing in, and no link is about to take them anywhere. */
export function isAtStart(): boolean {
  const name: string | undefined = navigationRef.getCurrentRoute()?.name;
  return waiting === null && (name === 'Tabs' || name === 'Garage');
}
