import type {SecureRandom} from '@/services/secureRandom';

export function createFakeSecureRandom(): SecureRandom {
  return {
    getRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
