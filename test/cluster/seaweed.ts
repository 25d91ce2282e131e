import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect } from 'vitest';
import { freePorts, scratchFolder, startProgram } from './programs';

const KEYS = { accessKeyId: 'odomark', secretAccessKey: 'a secret for this test' };

/** A SeaweedFS server on loopback, with one empty bucket that only signed requests can use. */
export async function startBucket() {
  const folder = await scratchFolder();
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'odomark', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(listeners.length);
  const flags = [
    ...['server', '-s3', `-dir=${folder}`, '-s3.config=s3.json', '-volume.max=20', '-volume.minFreeSpace=0'],
    ...[
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.peers=none',
      '-s3.port.iceberg=0',
    ],
    ...['filer', 's3'].map((part) => `-${part}.localSocket=${join(folder, `${part}.sock`)}`),
    ...listeners.map((listener, index) => `-${listener}=${ports[index]}`),
  ];

  const url = `http://127.0.0.1:${ports[0]}/photos`;
  const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });
  await startProgram('weed', flags, folder, async () => {
    await client.fetch(url, { method: 'PUT' });
    expect((await client.fetch(`${url}/probe`, { method: 'PUT', body: 'ready' })).status).toBe(200);
  });
  return {
    environment: {
      S3_BUCKET_URL: url,
      S3_ACCESS_KEY_ID: KEYS.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
    },
    list: async () => (await client.fetch(`${url}?list-type=2`)).text(),
  };
}
