import type { DocumentType } from '@odomark/core';
import { CATEGORY_LOOKS, type IconName, type Tone } from '../../../theme';

export const DOCUMENT_LOOKS: Record<DocumentType, { icon: IconName; tone: Tone }> = {
  insurance: CATEGORY_LOOKS.insurance,
  inspection: { icon: 'clipboard', tone: 'teal' },
  other: { icon: 'document-text', tone: 'neutral' },
};
