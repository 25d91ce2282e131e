import { isShortRoute, type RouteFields, type RouteFigures } from '@odomark/core';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { clearSavedRecording, discardRecording, type DriveView } from '../../recording';
import { saveRoute } from '../../store/entries';
import { addPhotos } from '../../store/photos';
import { confirm, failureMessage, showToast } from '../ui';

/** Each resolves to false when the user thought better of it. */
interface DriveEndings {
  save(fields: RouteFields, photos: readonly string[]): Promise<boolean>;
  discard(): Promise<boolean>;
}

export function useSaveDrive({ routeId, segments }: DriveView, figures: RouteFigures): DriveEndings {
  const t = useT();
  const format = useFormat();

  function confirmShort(): Promise<boolean> {
    const isUnderAKm = figures.distanceM < 1000;
    return confirm({
      title: t('record.save.short.title'),
      message: t('record.save.short.message', {
        distance: (isUnderAKm ? format.elevation(figures.distanceM) : format.distance(figures.distanceM))
          .text,
        duration: format.duration(figures.movingDurationS),
      }),
      confirmLabel: t('record.save.short.confirm'),
    });
  }

  return {
    async save(fields, photos) {
      if (isShortRoute(figures) && !(await confirmShort())) return false;
      await saveRoute(routeId, fields, segments);
      try {
        if (photos.length > 0) await addPhotos({ kind: 'routes', id: routeId }, photos);
        showToast(t('record.save.saved'), 'success');
      } catch (error) {
        showToast(t('record.save.photosFailed', { reason: failureMessage(error) }), 'error');
      }
      await clearSavedRecording();
      return true;
    },

    async discard() {
      const isSure = await confirm({
        title: t('record.save.discard.title'),
        message: t('record.save.discard.message'),
        confirmLabel: t('common.discard'),
        destructive: true,
      });
      if (isSure) await discardRecording();
      return isSure;
    },
  };
}
