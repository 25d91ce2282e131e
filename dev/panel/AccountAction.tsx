import { useProfile } from '@odomark/frontend/src/store/account';
import { syncNow } from '@odomark/frontend/src/store/online';
import type { ReactElement } from 'react';
import type { AccountControl, DevTools } from '../app/devBackend';
import { showNotice } from '../standIns/notice';
import { Action } from './controls';

interface AccountActionProps {
  tools: DevTools;
  control: AccountControl;
  label: string;
}

/** Changes the signed-in account on the server, and lets the app find out. */
export function AccountAction({ tools, control, label }: AccountActionProps): ReactElement | null {
  const email = useProfile()?.email;
  if (!email) return null;
  return (
    <Action
      label={label}
      onPress={() => tools.control(control, email).then(syncNow, (error: Error) => showNotice(error.message))}
    />
  );
}
