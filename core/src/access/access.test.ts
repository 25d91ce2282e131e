import { describe, expect, it } from 'vitest';
import { activePlan, permission, readOnlyVehicleIds, vehicleEditAction } from '.';

describe('permission', () => {
  it('hides what may not be seen, and forbids what may only be seen', () => {
    expect(permission('view', { relation: 'stranger', visibility: 'friends' })).toBe('not_found');
    expect(permission('view', { relation: 'blocked', visibility: 'public' })).toBe('not_found');
    expect(permission('readRecords', { relation: 'friend', visibility: 'public' })).toBe('forbidden');
  });

  it('after a lapse still allows deleting, revoking and making private', () => {
    const lapsed = { relation: 'owner', visibility: 'public', readOnly: true };
    const edit = (fields) => permission(vehicleEditAction('friends', fields), lapsed);
    expect(
      ['delete', 'deleteRecords', 'manageMembers', 'writeRecords'].map((action) =>
        permission(action, lapsed),
      ),
    ).toEqual(['allowed', 'allowed', 'allowed', 'vehicle_read_only']);
    expect(edit({ profileVisibility: 'private' })).toBe('allowed');
    expect(edit({ profileVisibility: 'public' })).toBe('vehicle_read_only');
    expect(edit({ profileVisibility: 'private', name: 'Van' })).toBe('vehicle_read_only');
  });
});

describe('plans', () => {
  it('lapse at their end, leaving the oldest vehicle writable', () => {
    const profile = { plan: 'gtr', planExpiresAt: '2026-05-01T00:00:00Z' };
    const owned = [
      { id: 'new', createdAt: '2026-02-01T00:00:00Z' },
      { id: 'old', createdAt: '2026-01-01T00:00:00Z' },
    ];
    const readOnlyAt = (instant) => [...readOnlyVehicleIds(owned, activePlan(profile, Date.parse(instant)))];
    expect([readOnlyAt('2026-04-30T23:59:59Z'), readOnlyAt(profile.planExpiresAt)]).toEqual([[], ['new']]);
  });
});
