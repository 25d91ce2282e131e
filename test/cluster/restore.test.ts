import { execFile } from 'node:child_process';
import { mkdir, readdir, utimes } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DAY_MS, photoPath } from '@odomark/core';
import { expect, it, onTestFinished } from 'vitest';
import { createClient, createDatabase, startTestServer, uploadPhoto } from '../support';
import { add, ids } from '../support/entries';
import { replicaOf } from '../support/replica';
import { serverForFile } from '../support/serverForFile';
import { scratchFolder } from './programs';

const server = serverForFile();

async function runScript(
  name: string,
  folder: string,
  { databaseUrl, photoDir }: { databaseUrl: string; photoDir: string },
) {
  const script = fileURLToPath(new URL(`../../scripts/${name}.sh`, import.meta.url));
  const env = { ...process.env, DATABASE_URL: databaseUrl, PHOTO_DIR: photoDir };
  return (await promisify(execFile)(script, [folder], { env })).stdout.trim();
}

it('restores the same data, and a phone that had synced past the backup goes on receiving changes', async () => {
  const scheduling = await startTestServer({ databaseUrl: server.databaseUrl, jobs: true });
  await scheduling.close();
  const user = await server.signIn();
  const vehicleId = (await add(user, 'Vehicle')).id;
  const saved = await add(user, 'Expense', { vehicleId });
  const photo = await uploadPhoto(user, { kind: 'vehicles', id: vehicleId });
  const backup = await runScript('backup', await scratchFolder(), server);

  await add(user, 'Expense', { vehicleId });
  const phone = await replicaOf(user);
  const renewedTwice = await user.call('refresh', {
    body: await user.call('refresh', { body: user.session }),
  });

  const database = await createDatabase();
  onTestFinished(database.drop);
  const place = { databaseUrl: database.url, photoDir: await scratchFolder() };
  await runScript('restore', backup, place);
  const restored = await startTestServer({ ...place, jobs: true });
  onTestFinished(restored.close);

  const tablet = await restored.signIn(user.email);
  expect((await replicaOf(tablet)).list('expenses')).toEqual([saved]);
  expect((await tablet.fetch(photoPath(photo, 'full'))).status).toBe(200);

  // The first of these takes the very number that the phone has already seen.
  const later = [await add(tablet, 'Expense', { vehicleId }), await add(tablet, 'Expense', { vehicleId })];
  const { accessToken } = await restored.guest.call('refresh', { body: renewedTwice });
  phone.user = createClient(restored.url, accessToken);
  await phone.pull();
  expect(ids(phone.list('expenses')).sort()).toEqual(ids([saved, ...later]).sort());
});

it('does not restore over a database that is in use', async () => {
  const backup = await runScript('backup', await scratchFolder(), server);
  await expect(runScript('restore', backup, server)).rejects.toThrow('is not empty');
});

it('removes its own backups after four weeks, and nothing else', async () => {
  const folder = await scratchFolder();
  const ages = { 'odomark-20000101T000000Z': 29, 'odomark-20000102T000000Z': 27, 'odomark-notes': 99 };
  for (const [name, days] of Object.entries(ages)) {
    const madeAt = new Date(Date.now() - days * DAY_MS);
    await mkdir(join(folder, name));
    await utimes(join(folder, name), madeAt, madeAt);
  }
  const backup = await runScript('backup', folder, server);
  expect(await readdir(folder)).toEqual(['odomark-20000102T000000Z', basename(backup), 'odomark-notes']);
});
