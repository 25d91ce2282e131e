import type { Handlers } from '../http/handler';

export const recordHandlers = {} satisfies Handlers;
