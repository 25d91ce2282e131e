import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseWritePath, writeEndpoint, writePath } from '.';
import { ENTRY_KINDS } from '../model';

const id = '5f0c7f0e-6a53-4c5e-9d57-0d6a3c1b2e41';

it('reads back every path that it writes', () => {
  const targets = fc.record({ kind: fc.constantFrom(...ENTRY_KINDS, 'photos'), id: fc.uuid() });
  const property = fc.property(
    targets,
    (target) => void expect(parseWritePath(writePath(target))).toEqual(target),
  );
  fc.assert(property, { seed: 13 });
});

it.each(['', '/expenses', '/expenses/1', `/members/${id}`, `/routes/${id}/like`, `/routes/${id}?x`])(
  'finds no target in "%s"',
  (path) => expect(parseWritePath(path)).toBeNull(),
);

it('names the call that a write stands for, but never the deletion of the account', () => {
  expect(writeEndpoint('PUT', { kind: 'maintenance', id })).toBe('putMaintenance');
  expect(writeEndpoint('DELETE', { kind: 'photos', id })).toBe('deletePhoto');
  expect(writeEndpoint('PATCH', { kind: 'profile' })).toBe('editProfile');
  expect(writeEndpoint('DELETE', { kind: 'profile' })).toBeUndefined();
});
