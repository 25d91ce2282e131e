import { useEffect, useState } from 'react';
import { isOnScreen } from '../../device/appState';

/** The phone's time, renewed every second while `isOn`. */
export function useTicking(isOn: boolean): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isOn) return undefined;
    const timer = setInterval(() => isOnScreen() && setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isOn]);
  return now;
}
