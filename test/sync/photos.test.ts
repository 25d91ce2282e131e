import { expect, test } from 'vitest';
import { addPhotos, removePhoto } from '../../frontend/src/sync/actions/photos';
import { serverForFile } from '../support/serverForFile';
import { NOT_A_PHOTO, PHOTO, expense, newDriver, newOwner, type Phone } from './support';

const server = serverForFile();

const add = (phone: Phone, target, uris = [PHOTO]) => phone.run((engine) => addPhotos(engine, target, uris));

test('photos show at once, are limited offline too, and follow their route to the server', async () => {
  const { user, phone } = await newDriver(server);
  await phone.setOnline(false);
  const id = await phone.add('routes', { title: 'Coast' });
  await add(phone, { kind: 'routes', id }, [PHOTO, PHOTO, PHOTO]);
  await expect(add(phone, { kind: 'routes', id })).rejects.toMatchObject({ code: 'photo_limit' });
  const { photoKeys } = phone.view.row('routes', id);
  await phone.launch();
  expect(photoKeys.map((key) => phone.engine.photoFiles.store.getState()[key])).toEqual([
    PHOTO,
    PHOTO,
    PHOTO,
  ]);

  phone.line.failOnce('uploadPhoto', 'lostReply');
  await phone.setOnline(true);
  await phone.wait(1000);
  expect(await user.call('getRoute', { params: { id } })).toMatchObject({ photoKeys });
  expect(phone.disk.everything()).not.toContain(PHOTO);
});

test('a slow photo holds up no record', async () => {
  const { user, phone, car } = await newOwner(server);
  phone.line.failOnce('uploadPhoto', 'slowReply');
  await add(phone, { kind: 'vehicles', id: car });
  const id = await phone.add('expenses', expense(car));
  expect(await user.call('getExpense', { params: { id } })).toMatchObject({ id });
  expect(phone.engine.queue.all()).toMatchObject([{ kind: 'photos' }]);
});

test('a photo removed while its upload is on the way does not stay on the server', async () => {
  const { user, phone, car } = await newOwner(server);
  const target = { kind: 'vehicles', id: car } as const;
  phone.line.failOnce('uploadPhoto', 'slowReply');
  await add(phone, target);
  await phone.run((engine) => removePhoto(engine, target, phone.view.row('vehicles', car).photoKeys[0]));
  phone.line.deliverSlowReplies();
  await phone.wait(0);
  expect(await user.call('getVehicle', { params: target })).toMatchObject({ photoKeys: [] });
  expect(phone.engine.queue.all()).toEqual([]);
});

test('removing a new avatar does not bring back the old one', async () => {
  const { user, phone } = await newDriver(server);
  await add(phone, { kind: 'avatar' });
  await phone.setOnline(false);
  await add(phone, { kind: 'avatar' });
  await phone.run((engine) => removePhoto(engine, { kind: 'avatar' }, phone.view.state.profile.avatarKey));
  expect(phone.view.state.profile.avatarKey).toBeNull();

  await phone.setOnline(true);
  expect(await user.call('getProfile')).toMatchObject({ avatarKey: null });
  expect(phone.engine.queue.all()).toEqual([]);
});

test('a refused photo goes to Needs attention with its file, and the next is sent', async () => {
  const { phone, car } = await newOwner(server);
  await add(phone, { kind: 'vehicles', id: car }, [NOT_A_PHOTO, PHOTO]);
  expect(phone.attention).toMatchObject([{ hold: { code: 'not_an_image' } }]);
  expect([...phone.disk.files.values()]).toEqual([NOT_A_PHOTO]);
  expect(phone.view.row('vehicles', car).photoKeys).toHaveLength(1);
});
