import type { UserSummary } from '@odomark/core';
import type { ReactElement } from 'react';
import { Card, Section } from '../ui';
import { FriendshipButtons } from './FriendshipButtons';
import { PersonRow } from './PersonRow';

interface PeopleSectionProps {
  title: string;
  people: readonly UserSummary[];
}

export function PeopleSection({ title, people }: PeopleSectionProps): ReactElement | null {
  if (people.length === 0) return null;
  return (
    <Section title={title}>
      {people.map((user) => (
        <Card key={user.id}>
          <PersonRow user={user}>
            <FriendshipButtons user={user} />
          </PersonRow>
        </Card>
      ))}
    </Section>
  );
}
