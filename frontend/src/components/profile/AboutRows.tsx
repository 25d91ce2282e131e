import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useLegalPages } from '../../hooks/useLegalPages';
import { useT } from '../../i18n';
import { Row, RowGroup, Section } from '../ui';

const ICONS = {
  terms: 'document-text',
  privacy: 'shield-checkmark',
  contact: 'chatbubble-ellipses',
} as const;

export function AboutRows(): ReactElement {
  const t = useT();
  const pages = useLegalPages();
  return (
    <Section title={t('profile.about')}>
      <RowGroup>
        {pages.map(({ name, label, open }) => (
          <Row key={name} icon={ICONS[name]} tone="neutral" label={label} onPress={open} />
        ))}
        <Row
          icon="information-circle"
          tone="neutral"
          label={t('profile.version')}
          value={Constants.expoConfig?.version}
        />
      </RowGroup>
    </Section>
  );
}
