import { useEffect, useState, type ReactElement } from 'react';
import { UsernamePrompt } from '../../src/components/profile/UsernamePrompt';
import { FoundUsers } from '../../src/components/social/FoundUsers';
import { FriendLists } from '../../src/components/social/FriendLists';
import { Screen, SearchBox } from '../../src/components/ui';
import { useSettled } from '../../src/hooks/useSettled';
import { useT } from '../../src/i18n';
import { syncNow } from '../../src/store/online';

const TYPING_PAUSE_MS = 250;

export function FriendsScreen(): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed, typed ? TYPING_PAUSE_MS : 0).trim();

  useEffect(() => void syncNow(), []);

  return (
    <Screen back title={t('social.friends')}>
      <SearchBox label={t('social.search')} value={typed} onChange={setTyped} />
      {search ? <FoundUsers search={search} /> : <FriendLists />}
      <UsernamePrompt />
    </Screen>
  );
}
