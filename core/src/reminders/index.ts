export * from './renewals';
export * from './schedule';
export * from './term';
