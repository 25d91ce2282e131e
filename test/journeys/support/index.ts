export { expect } from '@playwright/test';
export { test } from './fixtures';
export type { Phone } from './phone';
export { addMember, befriend } from '../../support/people';
export * from '../../support/seeds';
