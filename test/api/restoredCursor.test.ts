import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { siblingUrl } from '../../dev/server/database';
import { createClient, createDatabase, startTestServer } from '../support';
import { add, ids } from '../support/entries';
import { Replica, replicaOf } from '../support/replica';

async function withServer({ url }, work) {
  const server = await startTestServer({ databaseUrl: url });
  return work(server).finally(() => server.close());
}

async function copyDatabase(from, to) {
  const nameOf = ({ url }) => new URL(url).pathname.slice(1);
  const client = new pg.Client(siblingUrl(from.url, 'postgres'));
  await to.drop();
  await client.connect();
  await client.query(`CREATE DATABASE ${nameOf(to)} TEMPLATE ${nameOf(from)}`).finally(() => client.end());
}

it('resets just the cursors that have seen changes which a restore undid, however many follow', async () => {
  const [live, backup] = [await createDatabase(), await createDatabase()];
  onTestFinished(() => Promise.all([live.drop(), backup.drop()]));
  const cursors = {};
  let token, on;

  await withServer(live, async (server) => {
    const user = await server.signIn();
    token = user.session.accessToken;
    on = { vehicleId: (await add(user, 'Vehicle')).id };
    await add(user, 'Expense', on);
    cursors.atBackup = (await replicaOf(user)).cursor;
  });
  await copyDatabase(live, backup);
  await withServer(live, async ({ url }) => {
    const user = createClient(url, token);
    await add(user, 'Expense', on);
    cursors.pastBackup = (await replicaOf(user)).cursor;
  });

  await withServer(backup, async ({ url }) => {
    const user = createClient(url, token);
    const pulledFrom = async (cursor) => {
      const phone = Object.assign(new Replica(user), { cursor });
      await phone.pull();
      return { resets: phone.resets, expenses: ids(phone.list('expenses')) };
    };
    const { expenses: restored } = await pulledFrom(undefined);
    // The counter is first behind the cursor, then level with it, then past it.
    for (const added = []; added.length < 3; added.push((await add(user, 'Expense', on)).id)) {
      expect(await pulledFrom(cursors.pastBackup)).toEqual({ resets: 1, expenses: [...restored, ...added] });
      expect(await pulledFrom(cursors.atBackup)).toEqual({ resets: 0, expenses: added });
    }
  });
});
