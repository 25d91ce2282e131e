export { askForReminders, useReminderPermission } from './permission';
export { useReminders } from './useReminders';
export { documentName } from './wording';
