import {NavigationBar} from 'expo-navigation-bar';
import {setItemAsync} from 'expo-secure-store';
import {Platform} from 'react-native';

import {createSecureStorage} from '@/services/device/createSecureStorage';
import {createSystemBars} from '@/services/device/createSystemBars';

jest.mock('expo-navigation-bar', () => ({
  NavigationBar: {setHidden: jest.fn()},
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('createSecureStorage', () => {
  it('keeps a secret readable while the device is locked', async () => {
    await createSecureStorage().setSecret('key', 'value');

    expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 1,
    });
  });
});

describe('createSystemBars', () => {
  it.each([
    ['android', [[true], [false]]],
    ['ios', []],
  ])('on %s calls setHidden with %j', (platform, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const showNavigationBar = createSystemBars().hideNavigationBar();
    showNavigationBar();

    expect(NavigationBar.setHidden.mock.calls).toEqual(expectedCalls);
  });
});
