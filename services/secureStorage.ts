/** The keychain on iOS, and keystore-encrypted preferences on Android. */
export type SecureStorage = {
  /** `key` holds only letters, digits, `.`, `-` and `_`. */
  getSecret: (key: string) => Promise<string | null>;
  setSecret: (key: string, value: string) => Promise<void>;
};
