import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Pill } from './Pill';

/** Marks an entry that is saved on this phone and has not reached the server yet. */
export function PendingMark(): ReactElement {
  const t = useT();
  return <Pill label={t('common.pending')} tone="amber" icon="cloud-upload-outline" />;
}
