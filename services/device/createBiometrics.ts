import {
  authenticateAsync,
  AuthenticationType,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import {Platform} from 'react-native';

import type {BiometricMethod, Biometrics} from '@/services/biometrics';

/** Prefers the fingerprint: most Android face sensors are too weak to be used. */
async function getMethod(): Promise<BiometricMethod | null> {
  const types = await supportedAuthenticationTypesAsync();
  const isIos = Platform.OS === 'ios';
  if (types.includes(AuthenticationType.FINGERPRINT)) {
    return isIos ? 'touchId' : 'fingerprint';
  }
  if (types.includes(AuthenticationType.FACIAL_RECOGNITION)) {
    return isIos ? 'faceId' : 'face';
  }
  return types.includes(AuthenticationType.IRIS) ? 'iris' : null;
}

async function isEnrolled(): Promise<boolean> {
  // Android's isEnrolledAsync also counts weak biometrics.
  return Platform.OS === 'ios'
    ? isEnrolledAsync()
    : (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
}

export function createBiometrics(): Biometrics {
  return {
    getBiometricSupport: async () => ({
      method: await getMethod(),
      isEnrolled: await isEnrolled(),
    }),
    authenticateOwner: async prompt => {
      const result = await authenticateAsync({
        ...prompt,
        // An empty label hides iOS's second button, which would do the same.
        fallbackLabel: '',
        disableDeviceFallback: true,
        biometricsSecurityLevel: 'strong',
      });
      return result.success;
    },
    cancelAuthentication: async () => {
      if (Platform.OS === 'android') {
        await cancelAuthenticate();
      }
    },
  };
}
