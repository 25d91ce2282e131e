import type { maintenance as english } from '../en/maintenance';
import type { Translation } from '../translation';

export const maintenance: Translation<typeof english> = {};
