import { expect, it } from 'vitest';
import { add, at } from '../../support/entries';
import { befriend } from '../../support/people';
import { serverForFile } from '../../support/serverForFile';

const server = serverForFile();

it('answers readers who ask at the same moment just as it answers each alone', async () => {
  const [owner, friend, stranger] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
  await befriend(owner, friend);
  const vehicle = await add(owner, 'Vehicle', { profileVisibility: 'friends' });
  const routes = await Promise.all(
    ['private', 'friends', 'public'].map((visibility) =>
      add(owner, 'Route', { visibility, vehicleId: vehicle.id }),
    ),
  );
  const questions = [stranger, owner, friend].flatMap((reader) => [
    ...routes.map((route) => () => reader.attempt('getRoute', at(route))),
    () => reader.attempt('listExpenses', at(vehicle)),
  ]);
  const answerTo = (ask) => ask().then(({ status, body }) => ({ status, body }));

  const alone = [];
  for (const ask of questions) alone.push(await answerTo(ask));
  expect(alone.map(({ status }) => status).join(' ')).toBe('404 404 200 404 200 200 200 200 404 200 200 403');
  expect(await Promise.all([...questions, ...questions].map(answerTo))).toEqual([...alone, ...alone]);
});
