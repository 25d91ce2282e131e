import type { ExportContents } from '@odomark/core';
import type { IconName } from '../../theme';

export const CONTENT_ICONS: Record<ExportContents, IconName> = {
  expenses: 'receipt-outline',
  maintenance: 'construct-outline',
  documents: 'shield-checkmark-outline',
  routes: 'map-outline',
};
