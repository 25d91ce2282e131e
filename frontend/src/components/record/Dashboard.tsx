import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDrive } from '../../recording';
import { LiveFigures } from './LiveFigures';
import { LiveMap } from './LiveMap';
import { useTicking } from './useTicking';

/** The only part of Record that is drawn again for each fix. */
export function Dashboard(): ReactElement {
  const drive = useDrive((whole) => whole);
  const now = useTicking(useIsFocused() && drive?.status === 'recording');
  return (
    <>
      <LiveMap drive={drive} now={now} />
      <LiveFigures drive={drive} now={now} />
    </>
  );
}
