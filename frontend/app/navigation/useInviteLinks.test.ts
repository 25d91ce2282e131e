import { inviteCodeOf } from './useInviteLinks';

test.each([
  ['odomark://invite/aB3-_x', 'aB3-_x'],
  ['odomark:///invite/aB3', 'aB3'],
  ['https://example.com/invite/aB3/', 'aB3'],
  ['https://example.com/app/invite/aB3?source=chat#top', 'aB3'],
  ['odomark://invite/', null],
  ['odomark://invite/../me', null],
  ['odomark://signed-in?next=/invite/aB3', null],
])('%s holds the invite code %s', (url, code) => {
  expect(inviteCodeOf(url)).toBe(code);
});
