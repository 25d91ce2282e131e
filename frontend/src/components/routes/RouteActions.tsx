import { localDay, writeGpx, type Route } from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { services } from '../../device/services';
import { useT } from '../../i18n';
import { deleteEntry } from '../../store/entries';
import { loadTrack } from '../../store/tracks';
import { Button, confirm, Row, RowGroup, Section, showToast } from '../ui';

async function exportGpx({ id, title, startedAt }: Route): Promise<void> {
  await services().shareSheet.shareFile({
    name: `odomark-route-${localDay(Date.parse(startedAt))}.gpx`,
    mimeType: 'application/gpx+xml',
    content: writeGpx(title, await loadTrack(id)),
  });
}

export function RouteActions({ route }: { route: Route }): ReactElement {
  const t = useT();
  const navigation = useNavigation();

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('routes.remove.title'),
      message: t('routes.remove.message', { title: route.title }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isSure) return;
    navigation.goBack();
    await deleteEntry('routes', route.id);
    showToast(t('routes.remove.done'), 'success');
  }

  return (
    <>
      <Section title={t('routes.sharing')}>
        <RowGroup>
          <Row
            icon="eye"
            label={t('routes.preview.title')}
            hint={t('routes.preview.hint')}
            onPress={() => navigation.navigate('RoutePreview', { id: route.id })}
          />
          <Row
            icon="share-outline"
            tone="blue"
            label={t('routes.exportGpx.label')}
            hint={t('routes.exportGpx.hint')}
            onPress={() => exportGpx(route)}
          />
        </RowGroup>
      </Section>
      <Button
        label={t('routes.remove.label')}
        icon="trash-outline"
        variant="dangerOutline"
        onPress={remove}
      />
    </>
  );
}
