import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { closeDialogs, showToast } from '../src/components/ui';
import { applyLanguage } from '../src/i18n';
import { useDriveRecovery } from '../src/recording';
import { useReminders } from '../src/reminders';
import { useProfile } from '../src/store/account';
import { onSignOut } from '../src/store/online';
import { setForeground } from '../src/store/session';
import { useSyncStatus } from '../src/store/syncStatus';
import { useFirstVehiclePrompt, useRegionalUnits } from './auth/useWelcome';
import { isAtStart, openScreen } from './navigation/navigationRef';
import type { StackParams } from './navigation/params';
import { useInviteLinks } from './navigation/useInviteLinks';

/** What runs for as long as the app is open. It draws nothing, so its updates render no screen again. */
export function Lifecycle(): null {
  useChosenLanguage();
  useForegroundSync();
  useStorageWarning();
  useInviteLinks();
  useRegionalUnits();
  useFirstVehiclePrompt();
  useReminders(openDocument);
  useDriveRecovery(showUnsavedDrive);
  useEffect(() => onSignOut(closeDialogs), []);
  return null;
}

function openDocument(params: StackParams['DocumentForm']): void {
  openScreen('DocumentForm', params);
}

function showUnsavedDrive(): void {
  if (isAtStart()) openScreen('Tabs', { screen: 'Record' });
}

function useChosenLanguage(): void {
  const choice = useProfile()?.language ?? null;
  const deviceLocales = useLocales();
  useLayoutEffect(() => applyLanguage(choice), [choice, deviceLocales]);
}

function useForegroundSync(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setForeground(state === 'active'));
    return () => subscription.remove();
  }, []);
}

function useStorageWarning(): void {
  const { storageProblem } = useSyncStatus();
  useEffect(() => {
    if (storageProblem) showToast(storageProblem, 'error');
  }, [storageProblem]);
}
