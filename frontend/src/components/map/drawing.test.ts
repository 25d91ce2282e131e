import { UNIT_PRESETS } from '@odomark/core';
import { currentFormat } from '../../format';
import { getProfile } from '../../store/account';
import { radiusLabel } from '../routes/radiusLabel';
import { frame, move } from './camera';
import { routePath } from './paths';
import { roundDistance } from './scale';

jest.mock('../../store/account', () => ({ getProfile: jest.fn() }));

const SIZE = { width: 300, height: 200 };

const line = (...places) => places.map(([lat, lon]) => [lat, lon, null, 0]);
const framed = (segments) => routePath(segments, frame(segments, SIZE), SIZE);

test('a pause leaves two lines, with north up', () => {
  expect(framed([line([48, 11], [48.1, 11]), line([48.3, 11], [48.4, 11])])).toBe(
    'M150 200L150 150M150 50L150 0',
  );
});

test('a route across the date line is drawn the short way', () => {
  expect(framed([line([0, 179.99], [0, -179.99])])).toBe('M0 100L300 100');
});

test('the path of 18,000 points follows the size of the screen, zoomed out or in', () => {
  const long = [Array.from({ length: 18_000 }, (_, index) => [48 + index * 0.0002, 11, null, 0])];
  for (const zoom of [1, 200]) {
    const corners = routePath(long, move(frame(long, SIZE), { x: 0, y: 0 }, zoom), SIZE).split('L').length;
    expect(corners).toBeGreaterThan(50);
    expect(corners).toBeLessThan(SIZE.height);
  }
});

test.each([
  ['metric', ['200 m', '1 km', '50 km'], '300 m'],
  ['imperial', ['1,000 ft', '2,000 ft', '20 mi'], '950 ft'],
])('scales and radii are round in %s units', (system, scales, radius) => {
  getProfile.mockReturnValue(UNIT_PRESETS[system]);
  const labels = [
    ...[400, 1500, 60_000].map((mostM) => roundDistance(mostM, currentFormat()).label()),
    radiusLabel(300, currentFormat()),
  ];
  expect(labels.map((label) => label.replace(/\s/, ' '))).toEqual([...scales, radius]);
});
