import type { RecordKind, Vehicle } from '@odomark/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStretch } from '../../../hooks/useStretch';
import { useT } from '../../../i18n';
import { useLoaded, useRecords } from '../../../store/entries';
import { syncNow } from '../../../store/online';
import { useMay } from '../../../store/vehicles';
import { radius, shadow, space, type IconName } from '../../../theme';
import { Button, EmptyState, ScreenScroll, SkeletonList, useAction } from '../../ui';

export interface RecordGroup<Row> {
  id: string;
  rows: readonly Row[];
}

interface RecordListProps<Row> {
  kind: RecordKind;
  vehicle: Vehicle;
  icon: IconName;
  groups: readonly RecordGroup<Row>[];
  header?: ReactElement;
  /** Shown when the vehicle has records and the groups hold none of them. */
  noMatch?: ReactElement;
  /** A second way to begin, under Add. */
  alternative?: ReactElement;
  renderHeading(group: RecordGroup<Row>): ReactElement | null;
  renderRow(row: Row): ReactElement;
  onAdd(): void;
}

type Item<Row> = { id: string } & ({ type: 'heading'; group: RecordGroup<Row> } | { type: 'row'; row: Row });

function firstItems<Row extends { id: string }>(
  groups: readonly RecordGroup<Row>[],
  count: number,
): Item<Row>[] {
  const items: Item<Row>[] = [];
  for (const group of groups) {
    const rows = group.rows.slice(0, Math.max(0, count - items.length));
    if (rows.length > 0) items.push({ id: group.id, type: 'heading', group });
    for (const row of rows) items.push({ id: row.id, type: 'row', row });
  }
  return items;
}

export function RecordList<Row extends { id: string }>(props: RecordListProps<Row>): ReactElement {
  const { kind, vehicle, groups, renderHeading, renderRow } = props;
  const t = useT();
  const loaded = useLoaded(kind);
  const isEmpty = useRecords(kind, vehicle.id).length === 0;
  const mayWrite = useMay(vehicle, 'writeRecords');
  const refresh = useAction(syncNow);
  const { count, growingFrom } = useStretch();
  const items = useMemo(() => firstItems(groups, count), [groups, count]);
  const add = { label: t(`${kind}.add`), icon: 'add', onPress: props.onAdd } as const;

  if (isEmpty) {
    return (
      <ScreenScroll>
        {loaded ? (
          <EmptyState
            icon={props.icon}
            title={t(`${kind}.empty.title`)}
            message={t(mayWrite ? `${kind}.empty.message` : 'garage.record.nothingToRead')}
            action={mayWrite ? add : undefined}
          >
            {mayWrite && props.alternative}
          </EmptyState>
        ) : (
          <SkeletonList count={6} height={72} />
        )}
      </ScreenScroll>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            renderHeading(item.group)
          ) : (
            <View style={styles.row}>{renderRow(item.row)}</View>
          )
        }
        ListHeaderComponent={props.header}
        ListEmptyComponent={props.noMatch}
        // A record that was just added belongs in view, not above the top edge.
        maintainVisibleContentPosition={{ disabled: true }}
        {...growingFrom(items.length)}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {mayWrite && (
        <Button {...add} label={t('common.add')} accessibilityLabel={add.label} style={styles.add} />
      )}
    </>
  );
}

const CLEAR_OF_ADD_BUTTON = 88;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: CLEAR_OF_ADD_BUTTON },
  row: { paddingBottom: space.sm },
  add: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.lg,
    maxWidth: '90%',
    borderRadius: radius.pill,
    boxShadow: shadow.glow,
  },
});
