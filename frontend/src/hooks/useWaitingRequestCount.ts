import { useFriendships, useProfile } from '../store/account';

/** Friend requests that wait for this user's answer. */
export function useWaitingRequestCount(): number {
  const userId = useProfile()?.id;
  return useFriendships().filter(({ status, addresseeId }) => status === 'pending' && addresseeId === userId)
    .length;
}
