import { createDatabase } from '../support';
import { addVehicle, button, field, vehicleCard } from './pages/garage';
import { test as base, expect } from './support';
import { holdPort, runDevCommand, unusedPorts } from './support/devCommand';

const FIRST_BUNDLE_MS = 300_000;

const test = base.extend({
  async settings({}, use, { outputDir }) {
    const [PORT, APP_PORT] = await unusedPorts(2);
    const database = await createDatabase();
    // The command has to create it.
    await database.drop();
    await use({ PORT, APP_PORT, DATABASE_URL: database.url, PHOTO_DIR: outputDir });
    await database.drop();
  },

  async runDev({ settings }, use) {
    let command;
    await use((flags = [], changes = {}) => (command = runDevCommand(flags, { ...settings, ...changes })));
    await command?.pressCtrlC();
  },
});

test.describe.configure({ mode: 'default', timeout: 2 * FIRST_BUNDLE_MS });

async function printed(command, pattern: RegExp) {
  await expect.poll(() => command.output, { timeout: FIRST_BUNDLE_MS }).toMatch(pattern);
  return pattern.exec(command.output)[1];
}

async function askForCode(page, email: string) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
}

test('npm run dev creates the database, serves the demo, and stops whole on Ctrl-C', async ({
  runDev,
  settings,
  openPhone,
}) => {
  const command = runDev(['--demo']);
  const phone = await openPhone(null, { path: await printed(command, /Odomark is at (\S+)/) });
  const { page } = phone;
  await askForCode(page, await printed(command, /Sign in as (\S+)\./));
  await field(page, 'Code').fill(await printed(command, /Sign-in code for .+: (\d{6})/));
  await expect(vehicleCard(page, 'Tracer')).toBeVisible();

  await phone.inDevPanel((panel) => panel.getByRole('switch', { name: 'Offline' }).click());
  await page.getByRole('tab', { name: 'Routes' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText('You are offline')).toBeVisible();

  await page.close();
  await command.pressCtrlC();
  for (const port of [settings.PORT, settings.APP_PORT]) await (await holdPort(port)).release();
});

test('npm run dev -- --memory needs no PostgreSQL, and its server can be made to refuse', async ({
  runDev,
  settings,
  openPhone,
}) => {
  const command = runDev(['--memory'], { DATABASE_URL: `postgres://127.0.0.1:${settings.PORT}/none` });
  const phone = await openPhone(null, { path: await printed(command, /Odomark is at (\S+)/) });
  const { page } = phone;
  const force = (name) =>
    phone.inDevPanel((panel) =>
      panel.getByRole('radiogroup', { name: 'Forced failure' }).getByText(name).click(),
    );
  await askForCode(page, 'someone@example.com');
  const note = await phone.inDevPanel((panel) => panel.getByText(/^Code \d{6}/).innerText());
  await field(page, 'Code').fill(/\d{6}/.exec(note)[0]);

  await field(page, 'Name').fill('Panda');
  await force('403');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await force('none');
  await addVehicle(page, { name: 'Panda' });
  await page.reload();
  await expect(vehicleCard(page, 'Panda')).toBeVisible();
  await expect(button(page, 'Synced')).toBeVisible();
});

test('npm run dev says what to set when PostgreSQL does not answer', async ({ runDev, settings }) => {
  const command = runDev([], { DATABASE_URL: `postgres://postgres@127.0.0.1:${settings.PORT}/odomark` });

  expect(await command.exitCode).toBe(1);
  expect(command.output).toMatch(/Could not use PostgreSQL.*\n.*set DATABASE_URL.*\n$/);
});

test('npm run dev says what to set when its port is taken', async ({ runDev }) => {
  const { port, release } = await holdPort();
  const command = runDev([], { APP_PORT: port });

  expect(await command.exitCode.finally(release)).toBe(1);
  expect(command.output).toContain(`Port ${port} is taken. Stop what uses it, or set APP_PORT to another.`);
});
