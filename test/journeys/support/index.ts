export { expect } from '@playwright/test';
export { test } from './fixtures';
export type { Phone } from './phone';
export * from './seeds';
