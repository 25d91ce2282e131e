export * from './amounts';
export * from './currency';
export * from './pumpPrice';
export * from './typedNumber';
