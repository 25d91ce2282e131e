import type { Route } from '@odomark/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { Pill } from '../ui';
import { radiusLabel } from './radiusLabel';

export function ProtectionPill({ route }: { route: Route }): ReactElement {
  const t = useT();
  const radius = radiusLabel(route.protectionRadiusM, useFormat());
  return route.protectionOn ? (
    <Pill icon="shield-checkmark" label={t('routes.protection.on', { radius })} />
  ) : (
    <Pill
      icon="shield-outline"
      tone={route.visibility === 'private' ? 'neutral' : 'amber'}
      label={t('routes.protection.off')}
    />
  );
}
