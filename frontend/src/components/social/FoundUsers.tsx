import { usernameSchema } from '@odomark/core';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { useShared } from '../../store/shared';
import { EmptyState } from '../ui';
import { NotLoaded } from './NotLoaded';
import { PeopleSection } from './PeopleSection';

interface FoundUsersProps {
  search: string;
}

export function FoundUsers({ search }: FoundUsersProps): ReactElement {
  const t = useT();
  const username = usernameSchema.safeParse(search).data;
  const found = useShared('findUsers', username ? { query: { username } } : null);
  if (!username)
    return <EmptyState icon="search-outline" title={t('social.search')} message={t('social.searchRule')} />;
  if (!found.data) return <NotLoaded {...found} />;
  if (found.data.items.length === 0)
    return (
      <EmptyState icon="search-outline" title={t('social.nobodyTitle')} message={t('social.nobodyMessage')} />
    );
  return <PeopleSection title={t('social.results')} people={found.data.items} />;
}
