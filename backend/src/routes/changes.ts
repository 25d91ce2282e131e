import type { Handlers } from '../http/handler';
import { pull } from '../services/changes/pull';

export const changeHandlers = { pull: ({ query }, call) => pull(call, query.cursor) } satisfies Handlers;
