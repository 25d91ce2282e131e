import { localDay, type SharedRoute } from '@odomark/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { dotted } from '../../format/words';
import { LikeButton } from './LikeButton';
import { PersonRow } from './PersonRow';

interface RouteAuthorProps {
  route: SharedRoute;
}

export function RouteAuthor({ route }: RouteAuthorProps): ReactElement {
  const day = useFormat().day(localDay(new Date(route.startedAt)));
  return (
    <PersonRow user={route.author} hint={dotted(day, route.vehicleName)}>
      <LikeButton route={route} />
    </PersonRow>
  );
}
