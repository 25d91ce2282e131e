import { expect, it } from 'vitest';
import { isAllowedReturnUrl } from './returnUrl';

it.each([
  ['odomark://sign-in', true],
  ['https://app.example.com/auth/done', true],
  ['http://localhost:8081/', true],
  ['https://app.example.com/other', false],
  ['https://app.example.com/auth/../other', false],
  ['http://app.example.com/auth/', false],
  ['https://app.example.com.example.net/auth/', false],
  ['https://app.example.com@example.net/auth/', false],
  ['http://localhost.example.net/', false],
  ['javascript:alert(1)', false],
  ['//example.net', false],
  ['', false],
])('a sign-in may return to "%s": %s', (url, allowed) => {
  expect(isAllowedReturnUrl(url, ['https://app.example.com/auth/', 'http://localhost'])).toBe(allowed);
});
