import type { format as english } from '../en/format';
import type { Translation } from '../translation';

export const format: Translation<typeof english> = {};
