import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { isOnScreen, watchAppState } from '../src/device/appState';
import { provideServices, type Services } from '../src/device/services';
import { watchLanguage } from '../src/i18n';
import { receiveFixes } from '../src/recording';
import { restoreSession, setForeground, setLanguage } from '../src/store/session';
import { App } from './App';

/** Call it while the entry file loads: a launch for the location task mounts no component. */
export function createApp(services: Services): ComponentType {
  provideServices(services);
  services.location.onFixes(receiveFixes);
  watchLanguage(setLanguage);
  void preventAutoHideAsync();
  void restoreSession();
  setForeground(isOnScreen());
  watchAppState((state) => setForeground(state === 'active'));
  return App;
}
