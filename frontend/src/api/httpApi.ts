import {
  DEVICE_HEADER,
  Refusal,
  SEQUENCE_HEADER,
  SERVER_TIME_HEADER,
  endpoints,
  photoPath,
  photoUploadPath,
  type Endpoint,
  type EndpointName,
  type ErrorBody,
  type RefusalCode,
} from '@odomark/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Api, Caller } from './api';
import { ApiError } from './apiError';

const TIMEOUT_MS = 20_000;
const BULK_TIMEOUT_MS = 90_000;
const BULK_CALLS: readonly EndpointName[] = ['sendBatch', 'pull'];

const PROXY_REFUSALS: Record<number, RefusalCode> = { 413: 'too_large', 429: 'rate_limited' };

interface Input {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

function bearer({ accessToken }: Caller): Record<string, string> {
  return accessToken === null ? {} : { Authorization: `Bearer ${accessToken}` };
}

function isErrorBody(data: Partial<ErrorBody> | null): data is ErrorBody {
  return typeof data?.code === 'string' && typeof data.message === 'string';
}

// A hotspot's sign-in page or a proxy's 404 is not our server's verdict, and must not take a write off the queue.
function errorOf({ status, data }: AxiosResponse, { language }: Caller): ApiError {
  if (status >= 400 && isErrorBody(data)) return new ApiError(status, data);
  const code = PROXY_REFUSALS[status] ?? (status >= 500 ? 'unavailable' : 'no_answer');
  return ApiError.from(new Refusal(code), language);
}

/** `serverUrl` is the server's address, without `/api`. */
export function createHttpApi(serverUrl: string): Api {
  const http = axios.create({
    baseURL: `${serverUrl.replace(/\/+$/, '')}/api`,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  async function send<Reply>(config: AxiosRequestConfig, caller: Caller, hasReply: boolean): Promise<Reply> {
    const headers = {
      ...bearer(caller),
      'Accept-Language': caller.language,
      [DEVICE_HEADER]: caller.deviceId,
      [SEQUENCE_HEADER]: caller.sequence,
      ...config.headers,
    };
    const response = await http.request({ ...config, headers }).catch(() => {
      throw ApiError.from(new Refusal('no_answer'), caller.language);
    });

    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverTime > 0) caller.onServerTime?.(serverTime);

    const { status, data } = response;
    const succeeded = hasReply ? status < 300 && typeof data === 'object' && data !== null : status === 204;
    if (!succeeded) throw errorOf(response, caller);
    return (hasReply ? data : undefined) as Reply;
  }

  return {
    call(name, input, caller) {
      const { method, path, reply }: Endpoint = endpoints[name];
      const { params = {}, query, body } = input as Input;
      const config = {
        method,
        url: path.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(params[param] ?? '')),
        params: query,
        // Android refuses to send a POST or PUT that has no content type, and the server one that has no body.
        data: body ?? (method === 'POST' || method === 'PUT' ? {} : undefined),
        timeout: BULK_CALLS.includes(name) ? BULK_TIMEOUT_MS : TIMEOUT_MS,
      };
      return send(config, caller, reply !== undefined);
    },

    async uploadPhoto(target, key, file, caller) {
      const data = new FormData();
      data.append('file', file);
      const url = photoUploadPath(target, key);
      const headers = { 'Content-Type': 'multipart/form-data' };
      await send({ method: 'POST', url, data, headers, timeout: BULK_TIMEOUT_MS }, caller, true);
    },

    photoAddress: (key, size, caller) => ({
      uri: http.getUri({ url: photoPath(key, size) }),
      headers: bearer(caller),
    }),
  };
}
