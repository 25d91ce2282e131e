import { RECORD_KINDS, type Vehicle } from '@odomark/core';
import { t } from '../../../i18n';
import { loadRecords } from '../../../store/entries';
import { confirm } from '../../ui';

/** Says what goes with the vehicle and what stays. */
export async function confirmVehicleDeletion({ id, name, photoKeys }: Vehicle): Promise<boolean> {
  const losses: string[] = [];
  for (const kind of RECORD_KINDS) {
    const count = (await loadRecords(kind, id)).length;
    if (count > 0) losses.push(t(`${kind}.count`, { count }));
  }
  if (photoKeys.length > 0) losses.push(t('photos.count', { count: photoKeys.length }));

  const goes = [t('garage.deletion.goes'), ...losses].join('\n• ');
  const stays = t('garage.deletion.stays');
  return confirm({
    title: t('garage.deletion.title', { name }),
    message: losses.length > 0 ? `${goes}\n\n${stays}` : stays,
    confirmLabel: t('common.delete'),
    destructive: true,
  });
}
