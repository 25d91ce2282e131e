import { useT } from '../i18n';
import { useSyncStatus } from '../store/syncStatus';
import type { IconName, Tone } from '../theme';

export interface SyncLook {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function useSyncLook(): SyncLook {
  const t = useT();
  const { state, unsent } = useSyncStatus();
  switch (state) {
    case 'offline':
      return { label: t('common.syncState.offline'), icon: 'cloud-offline-outline', tone: 'amber' };
    case 'waiting':
      return {
        label: unsent > 0 ? t('common.syncState.waiting', { count: unsent }) : t('common.syncState.retrying'),
        icon: 'time-outline',
        tone: 'amber',
      };
    case 'syncing':
      return { label: t('common.syncState.syncing'), icon: 'sync-outline', tone: 'neutral' };
    case 'done':
      return { label: t('common.syncState.done'), icon: 'cloud-done-outline', tone: 'neutral' };
  }
}
