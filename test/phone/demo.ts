// The demo account on an in-memory server, with one drive of each habit and blank photos.
import { randomUUID } from 'node:crypto';
import { createMemoryApi } from '../../dev/memory/memoryApi';
import { createMemoryTools } from '../../dev/memory/memoryTools';

async function signInAs({ api, tools }, email) {
  const caller = { accessToken: null, language: 'en' };
  const call = (name, input) => api.call(name, input, caller);
  const updatedAt = new Date().toISOString();
  const put = ({ kind, id, fields }) => ({
    method: 'PUT',
    path: `/${kind}/${id}`,
    body: { ...fields, updatedAt },
  });
  await call('requestCode', { body: { email } });
  ({ accessToken: caller.accessToken } = await call('signIn', { body: await tools.latestCode(email) }));
  return {
    call,
    async save(entries) {
      const { items } = await call('sendBatch', { body: { items: entries.map(put) } });
      expect(items.filter(({ status }) => status >= 400)).toEqual([]);
    },
    addPhoto: (target, jpeg) => api.uploadPhoto(target, randomUUID(), jpeg, caller),
  };
}

export function seedDemoInMemory(server) {
  const [users, routes] = [require('../../dev/demo/demoUser'), require('../../dev/demo/routes')];
  const blank = async () => new Blob([]);
  const once = (habit) => ({ ...habit, daysAgo: habit.daysAgo.slice(0, 1) });
  jest.doMock('../../dev/demo/demoUser', () => ({ ...users, signInAs }));
  jest.doMock('../../dev/demo/pictures', () => ({ drawVehicle: blank, drawView: blank }));
  jest.doMock('../../dev/demo/routes', () => ({
    ...routes,
    routesOf: (habits, vehicleId) => routes.routesOf(habits.map(once), vehicleId),
  }));

  const tools = createMemoryTools(server);
  const grantPlan = (email) => tools.control('grantPlan', email);
  return require('../../dev/demo/seedDemo').seedDemo({ api: createMemoryApi(server), tools, grantPlan });
}
