import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support';

const environment = { CODES_PER_ADDRESS: '2', CODES_PER_IP: '3', REQUESTS_PER_MINUTE: '20' };

let first: TestServer;
let second: TestServer;
beforeAll(async () => {
  first = await startTestServer({ environment });
  second = await startTestServer({ environment, databaseUrl: first.databaseUrl });
});
afterAll(() => second.close().finally(first.close));

/** Takes turns between two servers on one database. */
async function askForCodes(...requests: [name: string, ip: string][]) {
  const statuses = [];
  for (const [index, [name, ip]] of requests.entries()) {
    const { guest } = index % 2 ? first : second;
    const body = { email: `${name}@example.com` };
    statuses.push((await guest.attempt('requestCode', { body }, { 'x-forwarded-for': ip })).status);
  }
  return statuses;
}
const waitAnHour = () => first.query(`UPDATE allowances SET expires_at = expires_at - interval '1 hour'`);

it('limits the codes for one address by the hour and by the day, across servers', async () => {
  const fromThreePlaces = () => askForCodes(['a', '192.0.2.1'], ['a', '192.0.2.2'], ['a', '192.0.2.3']);
  for (let hour = 0; hour < 3; hour++) {
    expect(await fromThreePlaces()).toEqual([204, 204, 429]);
    await waitAnHour();
  }
  expect(await fromThreePlaces()).toEqual([429, 429, 429]);
});

it('limits the codes from one network, whatever it says of itself', async () => {
  const statuses = await askForCodes(
    ['b', '2001:db8::1'],
    ['c', '2001:db8::2'],
    ['d', '2001:db8::3'],
    ['e', '192.0.2.9, 2001:db8::4'],
    ['e', '2001:db8:0:1::1'],
  );
  expect(statuses).toEqual([204, 204, 204, 429, 204]);
});

it('limits the requests of one user, and not of another at the same address', async () => {
  const [busy, quiet] = [await first.signIn(), await first.signIn()];
  const answers = await Promise.all(Array.from({ length: 21 }, () => busy.attempt('getProfile')));
  const refused = answers.filter(({ status }) => status !== 200);
  expect(refused).toMatchObject([{ status: 429, body: { code: 'rate_limited' } }]);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await quiet.attempt('getProfile')).status).toBe(200);
});
