import { Refusal, type RefusalCode } from '@odomark/core';
import type { Api, Caller } from '../../../frontend/src/api/api';
import { ApiError } from '../../../frontend/src/api/apiError';
import { createHttpApi } from '../../../frontend/src/api/httpApi';
import type { Life } from './disk';

export const FAULTS = [
  'lostRequest',
  'lostReply',
  'slowReply',
  'repeat',
  '401',
  '429',
  '500',
  '503',
] as const;
type Fault = (typeof FAULTS)[number];

const NEVER_ARRIVES: Partial<Record<Fault, RefusalCode>> = {
  lostRequest: 'no_answer',
  429: 'rate_limited',
  500: 'server_error',
  503: 'unavailable',
};

export function failure(code: RefusalCode) {
  return ApiError.from(new Refusal(code), 'en');
}

/** The way from a phone to the real server, through the app's own client, with whatever goes wrong on it. */
export class Line {
  online = true;
  /** Asked once for each request. An upload's name is `uploadPhoto`. */
  faultFor: (name: string, input) => Fault | undefined = () => undefined;
  /** Hears each answer that the server gave, whether or not it reached the phone. */
  onAnswer: (name: string, input, reply) => void = () => {};
  requests: { name: string; input }[] = [];
  readonly inFlight = new Set<Promise<unknown>>();
  private slowReplies: (() => void)[] = [];
  private http: Api;

  constructor(serverUrl: string) {
    this.leadTo(serverUrl);
  }

  leadTo(serverUrl: string) {
    this.http = createHttpApi(serverUrl);
  }

  /** The next request of this name meets the fault, and none after it. */
  failOnce(name: string, fault: Fault) {
    const faults = [fault];
    this.faultFor = (asked) => (asked === name ? faults.pop() : undefined);
  }

  deliverSlowReplies() {
    for (const deliver of this.slowReplies.splice(0)) deliver();
  }

  sent(name: string) {
    return this.requests.filter((request) => request.name === name).map(({ input }) => input);
  }

  apiFor(life: Life): Api {
    return {
      call: (name, input, caller) =>
        this.carry(life, name, input, caller, (as) => this.http.call(name, input, as)),
      uploadPhoto: (target, key, file, caller) =>
        this.carry(life, 'uploadPhoto', key, caller, (as) => this.http.uploadPhoto(target, key, file, as)),
      photoAddress: (...asked) => this.http.photoAddress(...asked),
    };
  }

  private async carry<Reply>(
    life: Life,
    name: string,
    input,
    caller: Caller,
    send: (as: Caller) => Promise<Reply>,
  ) {
    await life.breathe();
    this.requests.push({ name, input });
    const fault = this.online ? this.faultFor(name, input) : 'lostRequest';
    if (NEVER_ARRIVES[fault]) throw failure(NEVER_ARRIVES[fault]);

    const deliver = async () => {
      const reply = await send(fault === '401' ? { ...caller, accessToken: 'expired' } : caller);
      this.onAnswer(name, input, reply);
      return reply;
    };
    const answer = fault === 'repeat' ? deliver().then(deliver, deliver) : deliver();
    this.inFlight.add(answer);
    await Promise.allSettled([answer]);
    this.inFlight.delete(answer);

    if (fault === 'slowReply') await new Promise<void>((resolve) => this.slowReplies.push(resolve));
    await life.breathe();
    if (fault === 'lostReply') throw failure('no_answer');
    return answer;
  }
}
