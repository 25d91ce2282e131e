import { describe, expect, it } from 'vitest';
import { writeGpx } from '../gpx';
import { finishSteps } from '../steps';
import { readImportFile } from './file';
import { fileFaultMessage } from './messages/faults';
import { withoutKnownTracks, withoutShortTracks } from './tracks';

const START = Date.parse('2025-05-04T09:00:00Z');
const points = Array.from({ length: 11 }, (_, step) => [48 + step / 1000, 11, null, START + step * 10_000]);
const read = (text) => finishSteps(readImportFile(text)).read;

describe('a GPX file', () => {
  it('is known by its content, and gives its tracks with their figures', () => {
    const { tracks } = read(`\uFEFF${writeGpx('Lake road', [points])}`);
    expect(tracks).toMatchObject([{ name: 'Lake road', figures: { movingDurationS: 100 } }]);
    expect(tracks[0].figures.distanceM).toBeCloseTo(1112, -1);
  });

  it('adds a drive once, under whatever name', () => {
    const [saved] = read(writeGpx('Lake road', [points])).tracks;
    const again = read(writeGpx('Renamed', [points]));
    expect(withoutKnownTracks(again, []).tracks).toHaveLength(1);
    expect(withoutKnownTracks(again, [saved.figures])).toEqual({
      tracks: [],
      leftOut: [{ name: 'Renamed', reason: 'duplicate' }],
    });
  });

  it('sets aside a track that is too short to be saved unasked', () => {
    expect(withoutShortTracks(read(writeGpx('Lake road', [points]))).tracks).toHaveLength(1);
    expect(withoutShortTracks(read(writeGpx('Yard', [points.slice(0, 3)]))).leftOut).toEqual([
      { name: 'Yard', reason: 'shortTrack' },
    ]);
  });

  it('is refused with a cause when it has no track', async () => {
    const refusal = await Promise.resolve('<gpx></gpx>')
      .then(read)
      .catch((error) => error);
    expect(fileFaultMessage(refusal, 'en')).toMatch(/track/);
  });
});
