import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { closeDialogs, showFailure, showToast } from '../src/components/ui';
import { services } from '../src/device/services';
import { applyLanguage } from '../src/i18n';
import { useDriveRecovery } from '../src/recording';
import { useReminders } from '../src/reminders';
import { useProfile } from '../src/store/account';
import { onSignOut } from '../src/store/online';
import { forgetSnapshots } from '../src/store/snapshots';
import { useSyncStatus } from '../src/store/syncStatus';
import { useFirstVehiclePrompt, useRegionalUnits } from './auth/useWelcome';
import { isAtStart, openScreen } from './navigation/navigationRef';
import type { StackParams } from './navigation/params';
import { useInviteLinks } from './navigation/useInviteLinks';

/** What runs for as long as the app is open. It draws nothing, so its updates render no screen again. */
export function Lifecycle(): null {
  useChosenLanguage();
  useStorageWarning();
  useInviteLinks();
  useRegionalUnits();
  useFirstVehiclePrompt();
  useReminders(openDocument);
  useDriveRecovery(showUnsavedDrive);
  useEffect(() => onSignOut(leaveNothingBehind), []);
  return null;
}

function leaveNothingBehind(): void {
  closeDialogs();
  forgetSnapshots();
  services().system.clearCaches().catch(showFailure);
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

function useStorageWarning(): void {
  const { storageProblem } = useSyncStatus();
  useEffect(() => {
    if (storageProblem) showToast(storageProblem, 'error');
  }, [storageProblem]);
}
