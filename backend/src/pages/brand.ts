import { BRAND_MARK } from '@odomark/core';

export const FONT = `-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif`;

export const LIGHT = {
  action: '#7C3AED',
  onAction: '#FFFFFF',
  accent: '#6C2BD9',
  tint: '#EDE9FE',
  page: '#FAFAFA',
  card: '#FFFFFF',
  ink: '#1A1A2E',
  muted: '#6B7280',
  border: '#E5E7EB',
  danger: '#DC2626',
  dangerInk: '#B91C1C',
  dangerTint: '#FEF2F2',
};

export const DARK: typeof LIGHT = {
  ...LIGHT,
  accent: '#A78BFA',
  tint: '#241C45',
  page: '#0B0F1A',
  card: '#141926',
  ink: '#F3F4F6',
  muted: '#8B95A8',
  border: '#1E2536',
  dangerInk: '#FCA5A5',
  dangerTint: '#35171E',
};

export const MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-20 -20 140 140" aria-hidden="true">
  <rect x="-20" y="-20" width="140" height="140" rx="32" fill="${LIGHT.action}"/>
  <path d="${BRAND_MARK}" fill="${LIGHT.onAction}" fill-rule="evenodd"/>
</svg>`;
