export type SecureRandom = {
  /** Cryptographically secure. */
  getRandomBytes: (byteCount: number) => Uint8Array;
};
