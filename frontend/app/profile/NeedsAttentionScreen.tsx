import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AttentionCard } from '../../src/components/attention/AttentionCard';
import { SyncSummary } from '../../src/components/attention/SyncSummary';
import { UsernameSheet } from '../../src/components/profile/UsernameSheet';
import { EmptyState, Screen } from '../../src/components/ui';
import { useT } from '../../src/i18n';
import { useAttention, type AttentionItem } from '../../src/store/attention';
import { space } from '../../src/theme';
import type { ScreenProps } from '../navigation/params';

const RECORD_FORMS = {
  expenses: 'ExpenseForm',
  maintenance: 'MaintenanceForm',
  documents: 'DocumentForm',
} as const;

export function NeedsAttentionScreen({ navigation }: ScreenProps<'NeedsAttention'>): ReactElement {
  const t = useT();
  const items = useAttention();
  const [renaming, setRenaming] = useState<AttentionItem | null>(null);

  function editorOf(item: AttentionItem): (() => void) | undefined {
    const { id: attentionId, subject, entryId: id, vehicleId } = item;
    if (subject === 'profile') return item.changed.includes('username') ? () => setRenaming(item) : undefined;
    if (!item.editable || id === null || subject === 'photo' || subject === 'unreadable') return undefined;
    if (subject === 'vehicles') return () => navigation.navigate('VehicleForm', { id, attentionId });
    if (subject === 'routes') return () => navigation.navigate('RouteForm', { id, attentionId });
    if (vehicleId === null) return undefined;
    return () => navigation.navigate(RECORD_FORMS[subject], { id, vehicleId, attentionId });
  }

  return (
    <Screen
      back
      scroll={false}
      title={t('attention.title')}
      subtitle={items.length > 0 ? t('attention.count', { count: items.length }) : undefined}
    >
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AttentionCard item={item} onEdit={editorOf(item)} />}
        ListHeaderComponent={SyncSummary}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('attention.empty.title')}
            message={t('attention.empty.message')}
          />
        }
        contentContainerStyle={styles.list}
      />
      {renaming && (
        <UsernameSheet
          username={String(renaming.fields.username)}
          attentionId={renaming.id}
          onHidden={() => setRenaming(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.gutter, paddingVertical: space.md } });
