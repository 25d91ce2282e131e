export * from './convert';
export * from './economy';
export * from './presets';
