import {isBlockingSystemLinks} from '@/store/lock/systemLinkGuard';

/** expo-router ignores a deep link or a widget tap if this returns null. */
export function redirectSystemPath({path}: {path: string}): string | null {
  return isBlockingSystemLinks() ? null : path;
}
