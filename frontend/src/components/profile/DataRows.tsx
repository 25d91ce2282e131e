import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { useAttentionCount } from '../../store/attention';
import { CountBadge, Row, RowGroup, Section } from '../ui';

export function DataRows(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const attention = useAttentionCount();
  return (
    <Section title={t('profile.data')}>
      <RowGroup>
        <Row icon="share-outline" label={t('profile.export')} onPress={() => navigation.navigate('Export')} />
        <Row
          icon="download-outline"
          label={t('profile.import')}
          onPress={() => navigation.navigate('Import')}
        />
        <Row
          icon={attention > 0 ? 'alert-circle' : 'checkmark-done'}
          tone={attention > 0 ? 'amber' : 'brand'}
          label={t('attention.title')}
          right={<CountBadge count={attention} />}
          onPress={() => navigation.navigate('NeedsAttention')}
        />
        <Row
          icon="trash"
          tone="red"
          label={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
