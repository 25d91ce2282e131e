import { useEffect, useState, type ReactElement } from 'react';
import type { DevTools } from '../app/devBackend';
import { AccountAction } from './AccountAction';
import { Note, Section } from './controls';

export function SignInSection({ tools }: { tools: DevTools }): ReactElement {
  const [latest, setLatest] = useState('Looking for a code…');
  useEffect(() => {
    tools.latestCode().then(
      ({ email, code }) =>
        setLatest(code ? `Code ${code} was sent to ${email}` : 'No code has been sent yet.'),
      () => setLatest('The server does not answer.'),
    );
  }, [tools]);

  return (
    <Section title="Sign-in">
      <Note>{latest}</Note>
      <AccountAction tools={tools} control="endSignIns" label="End all sign-ins" />
    </Section>
  );
}
