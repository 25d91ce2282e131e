import { unitsForRegion } from '@odomark/core';
import { getLocales } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { showFailure } from '../../src/components/ui';
import { editProfile, useMembers } from '../../src/store/account';
import { useSession } from '../../src/store/session';
import { useFirstPullDone } from '../../src/store/syncStatus';
import { useVehicles } from '../../src/store/vehicles';
import { isAtStart, openScreen } from '../navigation/navigationRef';

/** Gives a new account the units of the device's region. */
export function useRegionalUnits(): void {
  const newAccount = useSession((session) => session.status === 'signedIn' && session.newAccount);

  useEffect(() => {
    if (newAccount) editProfile(unitsForRegion(getLocales()[0].regionCode)).catch(showFailure);
  }, [newAccount]);
}

/** After a sign-in, leads to Add Vehicle once the server has shown that the account has no vehicle or invitation. */
export function useFirstVehiclePrompt(): void {
  const status = useSession((session) => session.status);
  const pulled = useFirstPullDone();
  const isEmpty = useVehicles().length + useMembers().length === 0;
  const due = useRef(false);

  useEffect(() => {
    if (status === 'signedOut') due.current = true;
    if (!due.current || status !== 'signedIn' || !pulled) return;
    due.current = false;
    if (isEmpty && isAtStart()) openScreen('VehicleForm', undefined);
  }, [status, pulled, isEmpty]);
}
