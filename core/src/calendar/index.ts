export * from './day';
export * from './durations';
