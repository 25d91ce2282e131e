import type { social as english } from '../en/social';
import type { Translation } from '../translation';

export const social: Translation<typeof english> = {};
