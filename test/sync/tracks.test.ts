import { LIMITS, type Point } from '@odomark/core';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';
import { Phone, drive, newDriver } from './support';

const server = serverForFile();

test('a new phone fetches the user’s tracks newest first, and drops a deleted route’s', async () => {
  const { user, phone } = await newDriver(server);
  const ids = {};
  for (const day of [2, 3, 1]) ids[day] = await phone.add('routes', { title: `Day ${day}` }, drive(day));
  const tablet = await Phone.signedIn(server, user.email);
  for (let second = 0; second < 3; second += 1) await tablet.wait(1000);
  expect(tablet.line.sent('getRoute').map(({ params }) => params.id)).toEqual([ids[3], ids[2], ids[1]]);

  await phone.delete('routes', ids[3]);
  await tablet.sync();
  await tablet.setOnline(false);
  expect(await tablet.run(({ tracks }) => tracks.load(ids[1]))).toEqual(drive(1));
  expect(tablet.disk.everything()).not.toContain(ids[3]);
});

test('a damaged track is fetched again, and someone else’s is never stored', async () => {
  const [{ phone }, other] = await Promise.all([newDriver(server), newDriver(server)]);
  const id = await phone.add('routes', { title: 'Coast', visibility: 'public', protectionOn: false });
  const [[name, polyline]] = phone.disk.files;
  phone.disk.files.set(name, '???');
  expect(await phone.run(({ tracks }) => tracks.load(id))).toEqual(drive());
  expect(phone.disk.files.get(name)).toBe(polyline);

  expect(await other.phone.run(({ tracks }) => tracks.load(id))).toHaveLength(1);
  expect(other.phone.disk.files.size).toBe(0);
});

test('a drive of 60,000 points is saved, synced and reopened, with no stored value over 1 MB', async () => {
  const { user, phone } = await newDriver(server);
  const start = Date.UTC(2024, 4, 1);
  const track = (length: number) => [
    Array.from({ length }, (_, step): Point => [step / 5000, 11, 500, start + step * 1000]),
  ];
  await phone.setOnline(false);
  const id = await phone.add('routes', { title: 'North' }, track(60_000));
  expect(phone.disk.everything().length).toBeLessThan(1_000_000);
  await expect(
    phone.add('routes', { title: 'Endless' }, track(LIMITS.trackPoints + 1)),
  ).rejects.toMatchObject({ problems: { polyline: 'trackTooLong' } });

  await phone.setOnline(true);
  const tablet = await Phone.signedIn(server, user.email);
  expect(await tablet.run(({ tracks }) => tracks.load(id))).toEqual(track(60_000));
});
