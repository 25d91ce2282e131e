export * from './contents';
export * from './drivers';
export * from './line';
export * from './phone';
export * from './samples';
