export { generateDrive, generateLoop } from './generate';
export type { DriveKind } from './kinds';
export { seededRandom, type Random } from './random';
