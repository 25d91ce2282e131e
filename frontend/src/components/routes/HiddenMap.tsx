import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Banner } from '../ui';

export function HiddenMap(): ReactElement {
  const t = useT();
  return <Banner tone="neutral" icon="shield-checkmark" message={t('routes.map.hidden')} />;
}
