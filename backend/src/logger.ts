import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Database and mail errors carry the values that they were sent, so only their outline is logged. */
function outline(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.replace(/: ".*"/gs, ': [value]').replace(/[^\s<@]{1,64}@[^\s>]+/g, '[address]'),
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
    cause: error.cause instanceof Error ? outline(error.cause) : undefined,
  };
}

export function createLogger(level: Settings['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: outline } }, destination);
}
