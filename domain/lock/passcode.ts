import {compareSync, encodeBase64, hashSync} from 'bcryptjs';

export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;
export const SALT_BYTE_COUNT = 16;

/**
 * bcrypt 2b at cost 6, which blocks Hermes for about 0.2 s; cost 10 takes 2.5 s.
 * The lockout and the keychain, not the cost, protect a passcode this short.
 */
const SALT_PREFIX = '$2b$06$';
const HASH_PATTERN = /^\$2b\$\d{2}\$[./A-Za-z0-9]{53}$/;
const DIGITS_PATTERN = /^\d+$/;

export function isValidPasscode(passcode: string): boolean {
  return (
    DIGITS_PATTERN.test(passcode) &&
    passcode.length >= MIN_PASSCODE_LENGTH &&
    passcode.length <= MAX_PASSCODE_LENGTH
  );
}

export function isValidPasscodeHash(passcodeHash: string): boolean {
  return HASH_PATTERN.test(passcodeHash);
}

/** Synchronous, because bcryptjs's promises block React Native just as long. */
export function hashPasscode(passcode: string, saltBytes: Uint8Array): string {
  return hashSync(
    passcode,
    SALT_PREFIX + encodeBase64(saltBytes, SALT_BYTE_COUNT),
  );
}

export function verifyPasscode(
  passcode: string,
  passcodeHash: string | null,
): boolean {
  return passcodeHash !== null && compareSync(passcode, passcodeHash);
}
