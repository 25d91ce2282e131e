export * from './permission';
export * from './plans';
