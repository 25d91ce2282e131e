import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { expoMap } from './map';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const { RouteMap, Snapshot } = expoMap;

const line = (...places) => places.map(([lat, lon]) => [lat, lon, null, 0]);
const PAUSED_ONCE = [line([48, 11], [48.1, 11]), line([48.2, 11], [48.4, 11.2])];

const map = () => screen.UNSAFE_getByType(MapView);
const propsOf = (type) => screen.UNSAFE_queryAllByType(type).map((each) => each.props);
/** An event from the native view, which passes through the library's own component. */
const emit = (name, nativeEvent = {}) =>
  act(async () =>
    map()
      .find((node) => typeof node.type === 'string')
      .props[name]?.({ nativeEvent }),
  );

const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
const takeSnapshot = jest.spyOn(MapView.prototype, 'takeSnapshot');

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

async function show(element) {
  render(element);
  await emit('onMapReady');
}

describe('the route map', () => {
  test('draws a line for each segment, marks both ends and frames the whole', async () => {
    await show(<RouteMap segments={PAUSED_ONCE} label="Map" />);
    expect(propsOf(Polyline).map(({ coordinates }) => coordinates.map(({ latitude }) => latitude))).toEqual([
      [48, 48.1],
      [48.2, 48.4],
    ]);
    expect(propsOf(Marker).map(({ coordinate }) => coordinate.latitude)).toEqual([48, 48.4]);
    expect(map().props.initialRegion).toMatchObject({
      latitude: 48.2,
      longitude: 11.1,
      latitudeDelta: expect.closeTo(0.54),
    });
  });

  test('leaves drags to the page that it lies in', async () => {
    await show(<RouteMap inPage segments={PAUSED_ONCE} label="Map" />);
    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  });

  test('stays narrow across the date line', async () => {
    await show(<RouteMap segments={[line([0, 179.9995], [0, -179.9995])]} label="Map" />);
    const { longitude, longitudeDelta } = map().props.initialRegion;
    expect([Math.abs(longitude), longitudeDelta]).toEqual([180, 0.004]);
  });

  test('hands the native map at most 2,000 of 18,000 points', async () => {
    const long = Array.from({ length: 18_000 }, (_, i) => [
      48 + i * 0.0002,
      11 + 0.01 * Math.sin(i / 30),
      null,
      0,
    ]);
    await show(<RouteMap segments={[long]} label="Map" />);
    expect(propsOf(Polyline)[0].coordinates.length).toBeGreaterThan(1000);
    expect(propsOf(Polyline)[0].coordinates.length).toBeLessThanOrEqual(2000);
  });

  test('follows the user, then the drive, until it is dragged, and again once recentred', async () => {
    const live = (segments) => <RouteMap live segments={segments} label="Map" />;
    await show(live([]));
    await emit('onUserLocationChange', { coordinate: { latitude: 47, longitude: 11 } });
    screen.rerender(live(PAUSED_ONCE.slice(0, 1)));
    await emit('onPanDrag');
    screen.rerender(live(PAUSED_ONCE));
    const followed = () => animateToRegion.mock.calls.map(([region]) => region.latitude);
    expect(followed()).toEqual([47, 48.1]);

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' })));
    expect(followed()).toEqual([47, 48.1, 48.4]);
  });
});

describe('a snapshot', () => {
  const onTaken = jest.fn();

  test('is taken once, when the platform can, and comes as a file address', async () => {
    takeSnapshot.mockResolvedValue(
      Platform.select({ ios: '/cache/map.jpg', android: 'file:///cache/map.jpg' }),
    );
    await show(<Snapshot segments={PAUSED_ONCE} onTaken={onTaken} />);
    expect(onTaken).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
    await emit('onMapLoaded');
    expect(onTaken.mock.calls).toEqual([['file:///cache/map.jpg']]);
  });

  test('is removed once it has been handed over', async () => {
    const picture = new File(Paths.document, 'snapshot-1.jpg');
    picture.write('home');
    let handed;
    takeSnapshot.mockResolvedValue(picture.uri);
    onTaken.mockImplementationOnce(async (uri) => (handed = await new File(uri).text()));
    await show(<Snapshot segments={PAUSED_ONCE} onTaken={onTaken} />);
    await emit('onMapLoaded');
    expect([handed, picture.exists]).toEqual(['home', false]);
  });

  test('that fails gives none', async () => {
    takeSnapshot.mockRejectedValue(new Error('Failed to generate bitmap'));
    await show(<Snapshot segments={PAUSED_ONCE} onTaken={onTaken} />);
    await emit('onMapLoaded');
    expect(onTaken.mock.calls).toEqual([[null]]);
  });

  test('of a map that never loads is given up', () => {
    render(<Snapshot segments={PAUSED_ONCE} onTaken={onTaken} />);
    act(() => jest.advanceTimersByTime(15_000));
    expect(onTaken.mock.calls).toEqual([[null]]);
  });
});
