export * from './line';
export * from './phone';
export * from './samples';
export * from './server';
