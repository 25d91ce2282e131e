export * from './metrics';
export type { Theme, Tone } from './palettes';
export * from './symbols';
export * from './useTheme';
