import { DAY_MS } from '@odomark/core';
import { Clock } from './clock';

const NOON = Date.parse('2024-05-01T12:00:00Z');

function clockAfterReply(leftMs, arrivedMs) {
  const now = jest.fn().mockReturnValueOnce(leftMs).mockReturnValue(arrivedMs);
  const clock = new Clock({ time: { now }, keyValue: { setMany: async () => {} } });
  clock.startCheck()(NOON);
  return clock;
}

test.each([-DAY_MS, DAY_MS])('a device that is wrong by %i ms is set right', (errorMs) => {
  expect(clockAfterReply(NOON + errorMs, NOON + errorMs).now()).toBe(NOON);
});

test('a reply that the app reads a day late does not put a good clock back', () => {
  expect(clockAfterReply(NOON - 50, NOON + DAY_MS).now()).toBe(NOON + DAY_MS);
});

test('an edit is stamped later than the row that it changes', () => {
  const row = { updatedAt: '2024-05-02T00:00:00.000Z' };
  expect(clockAfterReply(NOON, NOON).stampAfter(row)).toBe('2024-05-02T00:00:00.001Z');
});
