import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import type { PhotoSize } from '@odomark/core';
import { AwsClient } from 'aws4fetch';
import type { GroupSettings } from '../../settings';
import { causedBy } from '../causedBy';
import { PHOTO_SIZES, photoFileName, type PhotoStore } from './photoStore';

const TIMEOUT_MS = 60_000;

/** Any S3-compatible store. */
export function bucketStore({ bucketUrl, ...credentials }: GroupSettings<'s3'>): PhotoStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** Null where a file that is read or removed does not exist. */
  async function send(key: string, size: PhotoSize, init: RequestInit): Promise<Response | null> {
    const response = await client
      .fetch(`${bucketUrl}/${photoFileName(key, size)}`, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) })
      .catch((error: unknown) => Promise.reject(causedBy('unavailable', error)));
    if (response.ok) return response;
    await response.body?.cancel();
    if (response.status === 404 && init.method !== 'PUT') return null;
    throw causedBy('unavailable', new Error(`The photo bucket answered ${response.status}`));
  }

  return {
    async write(key, size, bytes) {
      await send(key, size, {
        method: 'PUT',
        body: new Uint8Array(bytes),
        headers: { 'content-type': 'image/jpeg' },
      });
    },

    async read(key, size) {
      const response = await send(key, size, { method: 'GET' });
      return response && Readable.fromWeb(response.body as ReadableStream);
    },

    async remove(key) {
      await Promise.all(PHOTO_SIZES.map((size) => send(key, size, { method: 'DELETE' })));
    },
  };
}
