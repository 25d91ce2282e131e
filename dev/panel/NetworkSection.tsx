import type { ReactElement } from 'react';
import { setOffline, useNetwork } from '../standIns/network';
import { Section, Toggle } from './controls';

export function NetworkSection(): ReactElement {
  const { offline } = useNetwork();
  return (
    <Section title="Network">
      <Toggle label="Offline" value={offline} onChange={setOffline} />
    </Section>
  );
}
