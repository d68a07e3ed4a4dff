import {getRandomValues} from 'expo-crypto';

import type {SecureRandom} from '@/services/secureRandom';

export function createSecureRandom(): SecureRandom {
  return {
    // expo-crypto's getRandomBytes can fall back to Math.random in development.
    getRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
  };
}
