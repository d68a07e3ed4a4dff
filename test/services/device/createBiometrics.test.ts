import * as LocalAuthentication from 'expo-local-authentication';
import {Platform} from 'react-native';

import {createBiometrics} from '@/services/device/createBiometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(async () => true),
  supportedAuthenticationTypesAsync: jest.fn(async () => []),
}));

const {FINGERPRINT, FACIAL_RECOGNITION, IRIS} =
  LocalAuthentication.AuthenticationType;
const {BIOMETRIC_WEAK, BIOMETRIC_STRONG} = LocalAuthentication.SecurityLevel;

const PROMPT = {promptMessage: 'Unlock', cancelLabel: 'Cancel'};

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it.each([
  ['ios', [FACIAL_RECOGNITION], 'faceId'],
  ['ios', [FINGERPRINT], 'touchId'],
  ['ios', [], null],
  ['android', [FACIAL_RECOGNITION, FINGERPRINT], 'fingerprint'],
  ['android', [FACIAL_RECOGNITION], 'face'],
  ['android', [IRIS], 'iris'],
])(
  'on %s maps types=%j to method=%s',
  async (platform, types, expectedMethod) => {
    jest.replaceProperty(Platform, 'OS', platform);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValueOnce(
      types,
    );

    const {method} = await createBiometrics().getBiometricSupport();

    expect(method).toBe(expectedMethod);
  },
);

it.each([
  [BIOMETRIC_WEAK, false],
  [BIOMETRIC_STRONG, true],
])(
  'on Android maps securityLevel=%d to isEnrolled=%s',
  async (securityLevel, isEnrolled) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValueOnce(
      securityLevel,
    );

    expect(await createBiometrics().getBiometricSupport()).toMatchObject({
      isEnrolled,
    });
  },
);

it("accepts neither the device's passcode nor weak biometrics", async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValueOnce({success: true});

  await createBiometrics().authenticateOwner(PROMPT);

  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    }),
  );
});

it.each([
  [{success: true}, true],
  [{success: false, error: 'user_fallback'}, false],
])('maps result=%j to %s', async (result, isAuthenticated) => {
  LocalAuthentication.authenticateAsync.mockResolvedValueOnce(result);

  expect(await createBiometrics().authenticateOwner(PROMPT)).toBe(
    isAuthenticated,
  );
});

it('does not call cancelAuthenticate on iOS, where it throws', async () => {
  await createBiometrics().cancelAuthentication();

  expect(LocalAuthentication.cancelAuthenticate).not.toHaveBeenCalled();
});
