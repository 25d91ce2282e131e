import { isLimitCode } from '@odomark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../format';
import { dotted } from '../../format/words';
import { useT } from '../../i18n';
import { discardAttention, retryAttention, type AttentionItem } from '../../store/attention';
import { useVehicle } from '../../store/vehicles';
import { radius, space, type IconName } from '../../theme';
import { PhotoView } from '../photos';
import { Banner, Button, Card, IconButton, IconTile, Text, confirm, showUpgradePrompt } from '../ui';
import { AttentionContent } from './AttentionContent';

interface AttentionCardProps {
  item: AttentionItem;
  onEdit?(): void;
}

const ICONS: Record<AttentionItem['subject'], IconName> = {
  vehicles: 'car-sport',
  routes: 'map',
  expenses: 'wallet',
  maintenance: 'construct',
  documents: 'document-text',
  profile: 'person',
  photo: 'image',
  unreadable: 'help',
};

export function AttentionCard({ item, onEdit }: AttentionCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const vehicle = useVehicle(item.vehicleId);
  const { id, subject, code, dependants, photoUri } = item;
  const isConflict = item.cause === 'conflict';
  const title = dotted(t(`attention.subject.${subject}`), vehicle?.name);

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('attention.discard.question'),
      message:
        dependants > 0
          ? t('attention.discard.withDependants', { count: dependants })
          : t('attention.discard.alone'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (agreed) await discardAttention(id);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={ICONS[subject]} size={40} />
        <View style={styles.words}>
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {t(`attention.action.${item.action}`, { when: format.dateTime(item.at) })}
          </Text>
        </View>
        <IconButton icon="trash-outline" color="red" label={t('common.discard')} onPress={discard} />
      </View>
      <Banner
        message={item.message}
        action={
          isLimitCode(code)
            ? { label: t('attention.aboutLimit'), onPress: () => showUpgradePrompt(code) }
            : undefined
        }
      />
      {photoUri ? (
        <PhotoView address={{ uri: photoUri }} label={t('attention.subject.photo')} style={styles.photo} />
      ) : null}
      <AttentionContent item={item} />
      {dependants > 0 && (
        <Text variant="small" color="muted">
          {t('attention.dependants', { count: dependants })}
        </Text>
      )}
      {subject !== 'unreadable' && (
        <View style={styles.actions}>
          {onEdit && (
            <Button
              label={t('common.edit')}
              variant="outline"
              size="small"
              onPress={onEdit}
              style={styles.action}
            />
          )}
          <Button
            label={t(isConflict ? 'attention.useMine' : 'common.retry')}
            size="small"
            onPress={() => retryAttention(id)}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
  photo: { height: 140, borderRadius: radius.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
