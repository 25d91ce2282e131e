import { expect, it } from 'vitest';
import { takeDownRoute, takeDownVehicle } from '../../backend/src/services/moderation/takeDown';
import { add, answer, at, edit } from '../support/entries';
import { replicaOf } from '../support/replica';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

it.each([
  ['Route', 'visibility', takeDownRoute],
  ['Vehicle', 'profileVisibility', takeDownVehicle],
])(
  'a %s that is taken down stays with its owner, who cannot share it again',
  async (name, field, takeDown) => {
    const [owner, stranger] = await Promise.all([server.signIn(), server.signIn()]);
    const row = await add(owner, name, { [field]: 'public' });
    const phone = await replicaOf(owner);

    await takeDown(server.services.dataSource.manager, row.id);

    expect([...(await phone.pulledAccount()).vehicles, ...phone.list('routes')]).toMatchObject([
      { [field]: 'private' },
    ]);
    expect((await edit(owner, name, row, { [field]: 'public' })).lostFields).toEqual([field]);
    expect(await answer(stranger.attempt(`get${name}`, at(row)))).toBe('404 not_found');
  },
);
