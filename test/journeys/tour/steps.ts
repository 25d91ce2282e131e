import { DEMO_EMAIL } from '../../../dev/demo/login';
import { expect, type Phone } from '../support';

export function translate({ page }: Phone, key: string): Promise<string> {
  return page.evaluate((name) => odomark.translate(name), key);
}

/** Found by the key of its text, so that it works in every language. */
async function control(phone: Phone, role, key: string) {
  return phone.page.getByRole(role, { name: await translate(phone, key) }).last();
}

export async function press(phone: Phone, role, key: string) {
  await (await control(phone, role, key)).click();
}

export async function askForCode(phone: Phone) {
  await phone.page.getByRole('textbox').fill(DEMO_EMAIL);
  await press(phone, 'button', 'auth.sendCode');
  await (await control(phone, 'textbox', 'auth.code')).waitFor();
}

export function answerNotifications(phone: Phone, name: 'granted' | 'denied') {
  return phone.inDevPanel((panel) =>
    panel.getByRole('group', { name: 'Reminders' }).getByRole('radio', { name }).click(),
  );
}

/** The current month or year may have only just begun. */
export async function showEarlier(phone: Phone, period: 'month' | 'year') {
  await press(phone, 'tab', `stats.${period}.name`);
  await press(phone, 'button', `stats.${period}.earlier`);
}

export async function chooseImportFile(phone: Phone) {
  const rows = [
    'Date,Odometer,Litres,Cost',
    '2020-03-14,10000,38.2,55.10',
    '2020-03-29,10580,36.9,54.02',
    'soon,,,',
  ];
  const chooser = phone.page.waitForEvent('filechooser');
  await press(phone, 'button', 'transfer.import.choose');
  await (
    await chooser
  ).setFiles({ name: 'fuel.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) });
  await phone.page.getByText('fuel.csv').waitFor();
}

/** Replays a drive, unless one is under way. */
export async function startDrive(phone: Phone) {
  const [start, stop] = [
    await control(phone, 'button', 'record.start'),
    await control(phone, 'button', 'record.stop'),
  ];
  await start.or(stop).first().waitFor();
  if (await stop.isVisible()) return;
  await phone.inDevPanel(async (panel) => {
    await panel.getByRole('radio', { name: '100' }).click();
    await panel.getByRole('button', { name: 'mountain road' }).click();
  });
  await start.click();
  await phone.inDevPanel((panel) =>
    expect(panel).toContainText(/fix [3-9]\d\d of|Finished/, { timeout: 60_000 }),
  );
}

/** Takes a friend's username while offline, which the server then refuses. */
export async function getRefused(phone: Phone) {
  await phone.setOffline(true);
  await press(phone, 'tab', 'common.tabs.Profile');
  await press(phone, 'button', 'profile.username.edit');
  await phone.page.getByRole('textbox').fill('hairpin_hunter');
  await press(phone, 'button', 'common.save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.setOffline(false);
  await phone.sync();
  await phone.open('NeedsAttention');
}
