import {performAndroidHapticsAsync, selectionAsync} from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {getCalendars} from 'expo-localization';
import {composeAsync} from 'expo-mail-composer';
import {getNetworkStateAsync} from 'expo-network';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Dimensions,
  Platform,
} from 'react-native';

import {createAccessibility} from '@/services/device/createAccessibility';
import {createAppLifecycle} from '@/services/device/createAppLifecycle';
import {createDeviceInfo} from '@/services/device/createDeviceInfo';
import {createHaptics} from '@/services/device/createHaptics';
import {createKeepAwake} from '@/services/device/createKeepAwake';
import {createMailComposer} from '@/services/device/createMailComposer';
import {createNetwork} from '@/services/device/createNetwork';
import {createSystemBack} from '@/services/device/createSystemBack';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(),
  deactivateKeepAwake: jest.fn().mockResolvedValue(),
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{languageTag: 'de-DE'}],
}));
jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn().mockResolvedValue({status: 'sent'}),
}));
jest.mock('expo-network', () => ({getNetworkStateAsync: jest.fn()}));
jest.mock('expo-splash-screen', () => ({preventAutoHideAsync: jest.fn()}));

const MESSAGE = {subject: 'Subject', body: '<b>50% & more</b>'};

afterEach(() => jest.restoreAllMocks());

describe('createAccessibility', () => {
  it('reports a changed font scale', () => {
    const listener = jest.fn();
    const unsubscribe = createAccessibility().subscribeToFontScale(listener);

    Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1.35}});
    unsubscribe();

    expect(listener.mock.calls).toEqual([[1.35]]);
  });

  it('sends a focus event to the view', () => {
    const view = {};

    createAccessibility().focusView(view);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      view,
      'focus',
    );
  });
});

describe('createAppLifecycle', () => {
  it.each([
    [['inactive', 'active'], []],
    [
      ['inactive', 'background', 'inactive', 'active'],
      [[false], [true]],
    ],
  ])('reports the states %p as %p', (appStates, expectedCalls) => {
    const listener = jest.fn();
    createAppLifecycle().subscribeToForeground(listener);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    appStates.forEach(appState => emitAppState(appState));

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('createDeviceInfo', () => {
  it.each([
    [1, 0],
    [2, 1],
    [7, 6],
    [null, 0],
  ])('maps firstWeekday=%p to %p', (firstWeekday, expectedWeekday) => {
    getCalendars.mockReturnValue([{firstWeekday}]);

    expect(createDeviceInfo().firstWeekday).toBe(expectedWeekday);
  });
});

describe('createHaptics', () => {
  it("uses Android's system haptics instead of its vibrator", () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    createHaptics({}).playHaptic('longPress');

    expect(performAndroidHapticsAsync).toHaveBeenCalledWith('long-press');
  });

  it('logs a rejection', async () => {
    const logError = jest.fn();
    selectionAsync.mockRejectedValue(new Error('Unavailable'));

    createHaptics({logError}).playHaptic('selection');
    await Promise.resolve();

    expect(logError).toHaveBeenCalledWith(
      'Failed to play haptic kind=selection',
      expect.any(Error),
    );
  });
});

describe('createKeepAwake', () => {
  it('releases only its own tag', () => {
    const {acquireWakeLock} = createKeepAwake({});
    acquireWakeLock('lock');
    const releaseWakeLock = acquireWakeLock('slideshow');
    deactivateKeepAwake.mockClear();

    releaseWakeLock();

    expect(deactivateKeepAwake.mock.calls).toEqual([['slideshow']]);
  });

  it('releases the tag of a destroyed activity before it activates', () => {
    const callNames = [];
    deactivateKeepAwake.mockImplementationOnce(async () =>
      callNames.push('deactivate'),
    );
    activateKeepAwakeAsync.mockImplementationOnce(async () =>
      callNames.push('activate'),
    );

    createKeepAwake({}).acquireWakeLock('lock');

    expect(callNames).toEqual(['deactivate', 'activate']);
  });
});

describe('createMailComposer', () => {
  it('passes the body as plain text', async () => {
    await createMailComposer().composeMail(MESSAGE);

    expect(composeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({body: '<b>50% & more</b>', isHtml: false}),
    );
  });

  it.each([
    ['ios', 'sent'],
    ['android', 'unknown'],
  ])(
    'reports the status sent on %s as %p',
    async (platform, expectedResult) => {
      jest.replaceProperty(Platform, 'OS', platform);

      expect(await createMailComposer().composeMail(MESSAGE)).toBe(
        expectedResult,
      );
    },
  );
});

describe('createNetwork', () => {
  it.each([
    [{}, true],
    [{isConnected: false}, false],
    [{isConnected: true, isInternetReachable: false}, false],
  ])('maps the state %p to isOnline=%p', async (networkState, isOnline) => {
    getNetworkStateAsync.mockResolvedValue(networkState);

    expect(await createNetwork().isOnline()).toBe(isOnline);
  });
});

describe('createSystemBack', () => {
  it('stops the default back action', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    createSystemBack().interceptBack(jest.fn());
    const [, handleBack] = addEventListener.mock.lastCall;

    expect(handleBack()).toBe(true);
  });
});
