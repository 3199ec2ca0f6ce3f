import NetInfo from '@react-native-community/netinfo';
import { render, waitFor } from '@testing-library/react-native';
import * as ExpoHaptics from 'expo-haptics';
import * as ExpoKeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as ExpoSharing from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createNativeServices } from '.';
import { createRootComponent } from './createRootComponent';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-sharing');
jest.mock('expo-web-browser');

const PATTERN_URL = 'https://www.ravelry.com/patterns/library/harbor-socks';

function emitUrl(url) {
  Linking.addEventListener.mock.lastCall[1]({ url });
}

function collectLinks({ incomingLinks }) {
  const links = [];
  incomingLinks.subscribe((text) => links.push(text));
  return links;
}

function mountRoot(services) {
  return render(createElement(createRootComponent(() => null, services)));
}

beforeEach(() => {
  jest.resetAllMocks();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test/';
  Linking.getInitialURL.mockResolvedValue(null);
});

describe('configuration', () => {
  test('removes a trailing slash from the API URL', () => {
    expect(createNativeServices().apiUrl).toBe('https://api.test');
  });

  test('turns off the requests that NetInfo sends to a third party', () => {
    createNativeServices();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test('names the variable when the API URL is missing', () => {
    delete process.env.EXPO_PUBLIC_API_URL;

    expect(createNativeServices).toThrow('EXPO_PUBLIC_API_URL');
  });

  test('reports the store as unavailable', async () => {
    expect(await createNativeServices().billing.purchase()).toEqual({ outcome: 'unavailable' });
  });
});

describe('browser', () => {
  test('returns the redirect URL of a completed auth session', async () => {
    const url = 'woolwren://auth?code=1';
    WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'success', url });

    const actual = await createNativeServices().browser.openAuthSession('https://consent.test');

    expect(actual).toEqual({ outcome: 'returned', url });
  });

  test.each(['cancel', 'dismiss'])('reports the result type %s as cancelled', async (type) => {
    WebBrowser.openAuthSessionAsync.mockResolvedValue({ type });

    const actual = await createNativeServices().browser.openAuthSession('https://consent.test');

    expect(actual).toEqual({ outcome: 'cancelled' });
  });

  test('names the browser on Android, so that a Ravelry URL does not reopen the app', async () => {
    WebBrowser.getCustomTabsSupportingBrowsersAsync.mockResolvedValue({
      preferredBrowserPackage: 'org.example.browser',
    });

    await createNativeServices().browser.openUrl(PATTERN_URL);

    const expected = { browserPackage: Platform.select({ android: 'org.example.browser' }) };
    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(PATTERN_URL, expected);
  });
});

describe('incoming links', () => {
  test('delivers the launch URL', async () => {
    Linking.getInitialURL.mockResolvedValue(PATTERN_URL);
    const services = createNativeServices();
    const actual = collectLinks(services);

    mountRoot(services);

    await waitFor(() => expect(actual).toEqual([PATTERN_URL]));
  });

  test('delivers the launch URL of a second Android activity in the same runtime', async () => {
    const services = createNativeServices();
    const actual = collectLinks(services);
    mountRoot(services).unmount();
    Linking.getInitialURL.mockResolvedValue(PATTERN_URL);

    mountRoot(services);

    await waitFor(() => expect(actual).toEqual([PATTERN_URL]));
  });

  test('holds a link until the first subscription, and delivers it once', () => {
    const services = createNativeServices();

    emitUrl(PATTERN_URL);

    expect([collectLinks(services), collectLinks(services)]).toEqual([[PATTERN_URL], []]);
  });

  test('does not deliver the auth redirect', () => {
    const actual = collectLinks(createNativeServices());

    emitUrl('woolwren://auth?code=1');

    expect(actual).toEqual([]);
  });

  test('delivers the payloads of one share as one text', () => {
    const actual = collectLinks(createNativeServices());
    ExpoSharing.getSharedPayloads.mockReturnValue([{ value: 'Socks' }, { value: PATTERN_URL }]);

    emitUrl('woolwren://expo-sharing');

    expect(actual).toEqual([`Socks\n${PATTERN_URL}`]);
  });

  test('clears shared payloads once they are read', () => {
    createNativeServices();
    ExpoSharing.getSharedPayloads.mockReturnValue([{ value: PATTERN_URL }]);

    emitUrl('woolwren://expo-sharing');

    expect(ExpoSharing.clearSharedPayloads).toHaveBeenCalledTimes(1);
  });
});

test('haptics play the requested effect', () => {
  ExpoHaptics.notificationAsync.mockResolvedValue(undefined);

  createNativeServices().haptics.play('warning');

  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('warning');
});

test('releasing one keep-awake lock leaves an overlapping lock active', async () => {
  const activeTags = new Set();
  ExpoKeepAwake.activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  ExpoKeepAwake.deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const { keepAwake } = createNativeServices();
  const releaseFirst = keepAwake.acquire();
  keepAwake.acquire();

  releaseFirst();

  await waitFor(() => expect(ExpoKeepAwake.deactivateKeepAwake).toHaveBeenCalled());
  expect(activeTags.size).toBe(1);
});
