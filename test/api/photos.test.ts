import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { LIMITS, photoPath, type PhotoSize } from '@odomark/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { picture, sendPhoto, uploadPhoto, type Client } from '../support';
import { add, answer, at, edit } from '../support/entries';
import { befriend } from '../support/people';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const AVATAR = { kind: 'avatar' } as const;

async function userWithRoute(fields = {}) {
  const user = await server.signIn();
  return { user, route: { kind: 'routes' as const, id: (await add(user, 'Route', fields)).id } };
}
const outcome = async (sent: Promise<Response>) =>
  answer({ status: (await sent).status, body: await (await sent).json() });
const statusOf = async (client: Client, key: string) => (await client.fetch(photoPath(key, 'full'))).status;
const filesOf = async (key: string) =>
  (await readdir(server.photoDir, { recursive: true })).filter((path) => path.includes(key));

async function download(client: Client, key: string, size: PhotoSize) {
  return Buffer.from(await (await client.fetch(photoPath(key, size))).arrayBuffer());
}

describe('an upload', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'in %s comes back upright, smaller and without its GPS tags',
    async (format) => {
      const user = await server.signIn();
      const tagged = await picture(3000, 1500)
        .withMetadata({ orientation: 6 })
        .withExifMerge({
          IFD0: { Make: 'Telltale' },
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 14/1' },
        })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Telltale</x:xmpmeta>')
        .toFormat(format)
        .toBuffer();
      expect((await sharp(tagged).metadata()).exif?.includes('Telltale')).toBe(true);

      const key = await uploadPhoto(user, AVATAR, tagged);
      for (const [size, width, height] of [
        ['full', 1024, 2048],
        ['thumbnail', 320, 640],
      ] as const) {
        const bytes = await download(user, key, size);
        const { exif, xmp, ...rest } = await sharp(bytes).metadata();
        expect(rest).toMatchObject({ format: 'jpeg', width, height });
        expect([exif, xmp, bytes.includes('Telltale')]).toEqual([undefined, undefined, false]);
      }
    },
  );

  it.each([
    ['text', async () => Buffer.from('not a photo'), '422 not_an_image'],
    ['nothing', async () => Buffer.alloc(0), '422 not_an_image'],
    [
      'a drawing',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      '422 not_an_image',
    ],
    [
      'half a JPEG',
      async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      '422 not_an_image',
    ],
    ['too many pixels', () => picture(5001, 5000).jpeg().toBuffer(), '413 photo_too_large'],
    [
      'a large progressive JPEG',
      () => picture(4000, 3400).jpeg({ progressive: true }).toBuffer(),
      '413 photo_format_too_large',
    ],
    ['a very wide PNG', () => picture(100_000, 10).png().toBuffer(), '413 photo_format_too_large'],
    ['far too many bytes', async () => Buffer.alloc(LIMITS.photoBytes * 2), '413 photo_too_large'],
    ['one byte too many', async () => Buffer.alloc(LIMITS.photoBytes + 1), '413 photo_too_large'],
  ])('of %s is refused', async (_name, file, expected) => {
    const [user, key] = [await server.signIn(), randomUUID()];
    expect(await outcome(sendPhoto(user, AVATAR, { key, bytes: await file() }))).toBe(expected);
    expect(await filesOf(key)).toEqual([]);
  });

  it.each([
    ['application/json', '{}', '400 bad_request'],
    ['multipart/form-data', 'x', '400 bad_request'],
    ['multipart/form-data; boundary=b', '--b--\r\n', '422 invalid'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
      '400 bad_request',
    ],
  ])('as %s with the body %j is refused', async (type, body, expected) => {
    const user = await server.signIn();
    expect(
      await outcome(user.fetch('/me/avatar', { method: 'POST', headers: { 'content-type': type }, body })),
    ).toBe(expected);
  });

  it('adds nothing when it is repeated, even after the photo was deleted', async () => {
    const { user, route } = await userWithRoute();
    const upload = {
      key: randomUUID(),
      bytes: await picture(1500, 1500).png({ compressionLevel: 0 }).toBuffer(),
    };
    const send = () => outcome(sendPhoto(user, route, upload));
    expect(await Promise.all([send(), send(), send()])).toEqual(['200', '200', '200']);
    expect((await user.call('getRoute', at(route))).photoKeys).toEqual([upload.key]);

    await user.call('deletePhoto', at({ id: upload.key }));
    expect(await send()).toBe('200');
    expect((await user.call('getRoute', at(route))).photoKeys).toEqual([]);
  });

  it('cannot replace another user’s photo by taking its key', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const key = await uploadPhoto(owner, AVATAR);
    const before = await download(owner, key, 'full');
    expect(
      await outcome(sendPhoto(other, AVATAR, { key, bytes: await picture(9, 9).png().toBuffer() })),
    ).toBe('422 invalid');
    expect(await download(owner, key, 'full')).toEqual(before);
  });
});

describe('the limits', () => {
  it('let three of ten concurrent photos onto a free route, and a refused one in after an upgrade', async () => {
    const { user, route } = await userWithRoute();
    const keys = Array.from({ length: 10 }, () => randomUUID());
    const outcomes = await Promise.all(keys.map((key) => outcome(sendPhoto(user, route, { key }))));
    expect(outcomes.filter((each) => each !== '200')).toEqual(Array(7).fill('403 photo_limit'));

    await server.grantPlan(user.email);
    await sendPhoto(user, route, { key: keys[outcomes.indexOf('403 photo_limit')] });
    expect((await user.call('getRoute', at(route))).photoKeys).toHaveLength(4);
  });

  it('let twenty photos onto a vehicle', async () => {
    const user = await server.signIn();
    const vehicle = { kind: 'vehicles' as const, id: (await add(user, 'Vehicle')).id };
    const outcomes = await Promise.all(Array.from({ length: 21 }, () => outcome(sendPhoto(user, vehicle))));
    expect(outcomes.filter((each) => each !== '200')).toEqual(['403 vehicle_photos_full']);
  });
});

describe('access', () => {
  it('is checked on each fetch', async () => {
    const { user, route } = await userWithRoute({ visibility: 'friends' });
    const [friend, stranger] = [await server.signIn(), await server.signIn()];
    await befriend(user, friend);
    const key = await uploadPhoto(user, route);
    const statuses = () =>
      Promise.all([user, friend, stranger, server.guest].map((client) => statusOf(client, key)));
    expect(await statuses()).toEqual([200, 200, 404, 401]);
    await edit(user, 'Route', route, { visibility: 'private' });
    expect(await statuses()).toEqual([200, 404, 404, 401]);
  });

  it('to an avatar ends with a block', async () => {
    const [user, other] = [await server.signIn(), await server.signIn()];
    const key = await uploadPhoto(user, AVATAR);
    expect(await statusOf(other, key)).toBe(200);
    expect(await answer(other.attempt('deletePhoto', at({ id: key })))).toBe('403 forbidden');
    await user.call('blockUser', at(other));
    expect(await statusOf(other, key)).toBe(404);
  });
});

describe('the job', () => {
  it('removes the files of a deleted photo, route or vehicle and of a replaced avatar, and no others', async () => {
    const { user, route } = await userWithRoute();
    const vehicle = { kind: 'vehicles' as const, id: (await add(user, 'Vehicle')).id };
    const gone = await Promise.all(
      [route, route, vehicle, AVATAR].map((target) => uploadPhoto(user, target)),
    );
    const kept = await uploadPhoto(user, AVATAR);
    const paths = [
      `/photos/${gone[0]}`,
      `/routes/${route.id}`,
      `/vehicles/${vehicle.id}`,
      `/photos/${gone[0]}`,
    ];
    const { items } = await user.call('sendBatch', {
      body: { items: paths.map((path) => ({ method: 'DELETE' as const, path })) },
    });
    expect(items.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    expect(await Promise.all(gone.map((key) => statusOf(user, key)))).toEqual([404, 404, 404, 404]);

    await server.runJob('remove-photos');
    expect((await Promise.all(gone.map(filesOf))).flat()).toEqual([]);
    expect([await statusOf(user, kept), (await user.call('getProfile')).avatarKey]).toEqual([200, kept]);
  });

  it('clears up an upload that was cut short, which can then be sent again', async () => {
    const [user, key] = [await server.signIn(), randomUUID()];
    await server.query(
      `INSERT INTO photos VALUES ($1, $2, 'avatar', $2, 'arriving', now() - interval '2 hours')`,
      [key, user.id],
    );
    await server.services.photos.write(key, 'full', Buffer.from('half done'));
    await server.runJob('remove-photos');
    expect(await filesOf(key)).toEqual([]);
    await sendPhoto(user, AVATAR, { key });
    expect(await statusOf(user, key)).toBe(200);
  });
});
