import { AppState, Linking } from 'react-native';
import { phone } from '../../src/device';
import { nativeModules } from '../support/nativeModules';

const { ExpoClipboard, ExpoHaptics, ExpoNetwork, ExpoWebBrowser } = nativeModules;

test('copy passes the text to the clipboard', async () => {
  ExpoClipboard.setStringAsync.mockResolvedValue(true);
  await phone.clipboard.copy('MZW-438');
  expect(ExpoClipboard.setStringAsync).toHaveBeenCalledWith('MZW-438', {});
});

test('copy rejects when the clipboard returns false', async () => {
  ExpoClipboard.setStringAsync.mockResolvedValue(false);
  await expect(phone.clipboard.copy('MZW-438')).rejects.toMatchObject({ code: 'notCopied' });
});

test.each([true, false])('isOnline follows isInternetReachable = %s', async (isInternetReachable) => {
  ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable });
  expect(await phone.browser.isOnline()).toBe(isInternetReachable);
});

test('open passes the URL to the in-app browser unchanged', async () => {
  const url = 'https://duckduckgo.com/?q=%233775';
  await phone.browser.open(url);
  expect(ExpoWebBrowser.openBrowserAsync).toHaveBeenCalledWith(url, expect.any(Object));
});

test('tick is a light impact', async () => {
  await phone.haptics.tick();
  expect(ExpoHaptics.impactAsync).toHaveBeenCalledWith('light');
});

test('openSystemSettings opens the settings of the app', async () => {
  await phone.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['onForeground', 'active', 1],
  ['onForeground', 'background', 0],
  ['onBackground', 'background', 1],
  ['onBackground', 'inactive', 1],
  ['onBackground', 'active', 0],
])('%s with the app state "%s" calls its listener %i times', (methodName, appState, expectedCount) => {
  const listener = jest.fn();
  phone.lifecycle[methodName](listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange(appState);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
