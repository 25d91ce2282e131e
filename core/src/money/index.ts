export * from './amounts';
export * from './currency';
export * from './typedNumber';
