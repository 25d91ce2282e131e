import { Refusal, endpoints, parseRequest, type Endpoint, type EndpointName } from '@odomark/core';
import type { Api, Caller } from '@odomark/frontend/src/api/api';
import { ApiError } from '@odomark/frontend/src/api/apiError';
import { accountHandlers } from './handlers/account';
import { entryHandlers } from './handlers/entries';
import { feedHandlers } from './handlers/feed';
import { memberHandlers } from './handlers/members';
import { peopleHandlers } from './handlers/people';
import { syncHandlers } from './handlers/sync';
import { addPhoto, photoWithRight } from './photos';
import type { Call, Handlers, State } from './state';

/** `timeout` answers nothing. `403` refuses every write but those that sign in and out. */
export const FAULTS = ['none', 'timeout', '403'] as const;
export type Fault = (typeof FAULTS)[number];

export interface MemoryServer {
  state: State;
  fault(): Fault;
  /** Every use of the state passes through here, so that its host can load it first and keep it afterwards. */
  run<Result>(work: () => Result): Promise<Result>;
}

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...entryHandlers,
  ...feedHandlers,
  ...memberHandlers,
  ...peopleHandlers,
  ...syncHandlers,
};

const refuseEachWrite: Handlers['sendBatch'] = ({ body }, { language }) => ({
  items: body.items.map(() => ({ status: 403, body: new Refusal('forbidden').toBody(language) })),
});

function handlerOf(name: EndpointName, fault: Fault): Handlers[EndpointName] {
  const { method, open }: Endpoint = endpoints[name];
  if (fault !== '403' || method === 'GET' || open || name === 'signOut') return HANDLERS[name];
  if (name === 'sendBatch') return refuseEachWrite;
  throw new Refusal('forbidden');
}

/** As over HTTP, neither side keeps a reference into the other. */
function copied<Value>(value: Value): Value {
  return value === undefined ? value : (JSON.parse(JSON.stringify(value)) as Value);
}

export function createMemoryApi(server: MemoryServer): Api {
  const addresses = new Map<string, string>();

  function callOf(caller: Caller, open?: true): Call {
    const userId = server.state.sessions.get(caller.accessToken ?? '') ?? '';
    if (!userId && !open) throw new Refusal('unauthorized');
    return { ...caller, state: server.state, userId };
  }

  async function answer<Reply>({ language }: Caller, work: () => Reply): Promise<Reply> {
    try {
      if (server.fault() === 'timeout') throw new Refusal('no_answer');
      return await server.run(() => copied(work()));
    } catch (error) {
      throw error instanceof Refusal ? ApiError.from(error, language) : error;
    }
  }

  return {
    call: (name, input, caller) =>
      answer(caller, () => {
        const { open }: Endpoint = endpoints[name];
        const call = callOf(caller, open);
        const handler = handlerOf(name, server.fault()) as Handlers[typeof name];
        return handler(parseRequest(name, copied(input)), call);
      }),

    uploadPhoto: (target, key, file, caller) =>
      answer(caller, () => {
        if (server.fault() === '403') throw new Refusal('forbidden');
        addPhoto(callOf(caller), target, key, file);
      }),

    photoAddress(key, _size, caller) {
      try {
        const { file } = photoWithRight(callOf(caller), 'view', key);
        const uri = addresses.get(key) ?? URL.createObjectURL(file);
        addresses.set(key, uri);
        return { uri };
      } catch {
        return { uri: 'about:invalid' };
      }
    },
  };
}
