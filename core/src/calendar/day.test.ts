import { afterEach, describe, expect, it, vi } from 'vitest';
import { dayToDate, daysBetween, latestDayBegun, localDay, plusDays, plusMonths } from './day';

afterEach(() => vi.unstubAllEnvs());

describe('calendar days', () => {
  it.each(['America/New_York', 'Pacific/Tongatapu'])('stay 8 September in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    expect(
      dayToDate('2026-09-08').toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone: zone }),
    ).toBe('8 September');
  });

  it('is still 30 April at 21:00 in Chicago', () => {
    vi.stubEnv('TZ', 'America/Chicago');
    expect(localDay(Date.parse('2026-04-30T21:00:00-05:00'))).toBe('2026-04-30');
  });

  it('has 1 May begun at 07:00 in Auckland', () => {
    expect(latestDayBegun(Date.parse('2026-05-01T07:00:00+12:00'))).toBe('2026-05-01');
  });

  it('count whole days across a daylight-saving change and short months', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    expect([
      plusDays('2026-03-28', 2),
      daysBetween('2026-03-28', '2026-03-30'),
      plusMonths('2026-01-31', 1),
    ]).toEqual(['2026-03-30', 2, '2026-02-28']);
  });
});
