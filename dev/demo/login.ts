export const DEMO_EMAIL = 'demo@odomark.test';
