import type { Visibility } from '@odomark/core';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { VISIBILITY_LOOKS } from '../../theme';
import { Pill } from '../ui';

export function VisibilityPill({ visibility }: { visibility: Visibility }): ReactElement {
  const t = useT();
  return <Pill label={t(`common.visibility.${visibility}`)} {...VISIBILITY_LOOKS[visibility]} />;
}
