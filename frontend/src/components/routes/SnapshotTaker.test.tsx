import { encodeTrack } from '@odomark/core';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { provideServices } from '../../device/services';
import { useRoutes } from '../../store/entries';
import { forgetSnapshots } from '../../store/snapshots';
import { RouteThumbnail } from './RouteThumbnail';
import { SnapshotTaker } from './SnapshotTaker';

jest.mock('../../store/entries', () => ({ useRoutes: jest.fn() }));

const thumbnail = encodeTrack([
  [
    [48, 11, null, 0],
    [48.1, 11, null, 0],
  ],
]);
const routes = ['a', 'b'].map((id) => ({ id, thumbnail }));
const kept = new Set();

const Snapshot = () => null;
const maps = () => screen.UNSAFE_queryAllByType(Snapshot);
const pictures = () => screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
const take = (uri) => act(async () => maps()[0].props.onTaken(uri));

function showList() {
  useRoutes.mockReturnValue(routes);
  return renderAsync(
    <>
      <SnapshotTaker />
      {routes.map((route) => (
        <RouteThumbnail key={route.id} route={route} />
      ))}
    </>,
  );
}

beforeEach(async () => {
  provideServices({
    map: { Snapshot },
    files: {
      uriOf: async (name) => (kept.has(name) ? `file:///${name}` : null),
      adopt: async (_uri, name) => void kept.add(name),
      list: async () => [...kept].map((name) => name.split('/')[1]),
      remove: async (name) => void kept.delete(name),
    },
  });
  await act(async () => forgetSnapshots());
});

test('one map pictures the cards in turn, and a card without a picture keeps its line', async () => {
  await showList();
  expect([maps().length, pictures()]).toEqual([1, []]);
  await take('file:///cache/1.jpg');
  await take(null);
  expect([maps().length, pictures()]).toEqual([0, ['file:///snapshots/a.light.jpg']]);
  expect(screen.getAllByTestId('route-line', { includeHiddenElements: true })).toHaveLength(1);
});

test('stored pictures need no map, and a deleted route’s is removed', async () => {
  for (const id of ['a', 'b', 'deleted']) kept.add(`snapshots/${id}.light.jpg`);
  await showList();
  expect([maps().length, pictures().length, kept.size]).toEqual([0, 2, 2]);
});

test('forgetting them removes every picture', async () => {
  kept.add('snapshots/a.light.jpg');
  await act(async () => forgetSnapshots());
  expect(kept.size).toBe(0);
});
