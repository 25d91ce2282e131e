import { webBrowser } from '../../../../test/phone/nativeModules';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { createExpoSignInBrowser } from './signInBrowser';

const RETURNED = 'odomark://sign-in?code=abc';
const browser = createExpoSignInBrowser('odomark://sign-in');

function openSignIn() {
  return browser.open('https://provider.test/authorize');
}

if (Platform.OS === 'ios') {
  test('gives the address that the browser came back with', async () => {
    webBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'success', url: RETURNED });

    expect(await openSignIn()).toBe(RETURNED);
  });

  test('gives null when the user closes the browser', async () => {
    webBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

    expect(await openSignIn()).toBeNull();
  });
} else {
  const link = (url) => () => DeviceEventEmitter.emit('url', { url });
  const foreground = () => DeviceEventEmitter.emit('change', 'active');

  test.each([
    ['the link comes first', [link(RETURNED), foreground], RETURNED],
    ['the app comes forward before the link', [foreground, link(RETURNED)], RETURNED],
    ['the user closes the browser', [foreground], null],
    ['another link opens the app', [foreground, link('odomark://invite/x')], null],
  ])('when %s', async (_name, events, expected) => {
    jest.useFakeTimers();
    for (const source of [AppState, Linking]) {
      source.addEventListener.mockImplementation((name, listener) =>
        DeviceEventEmitter.addListener(name, listener),
      );
    }
    webBrowser.openBrowserAsync.mockResolvedValue({ type: 'opened' });

    const result = openSignIn();
    for (const event of events) {
      await jest.advanceTimersByTimeAsync(50);
      event();
    }
    await jest.runAllTimersAsync();

    expect(await result).toBe(expected);
  });
}
