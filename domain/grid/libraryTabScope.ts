import {type AssetScope, LIBRARY_SCOPE} from '@/domain/assetScope';

/** Seven digits cover the years 1 to 9999 and stay within the range of `Date`. */
const DAY_KEY_PATTERN = /^-?\d{1,7}$/;

/** A missing or malformed `dayKeyParameter` gives the whole library. */
export function getLibraryTabScope(dayKeyParameter = ''): AssetScope {
  return DAY_KEY_PATTERN.test(dayKeyParameter)
    ? {kind: 'day', dayKey: Number(dayKeyParameter), mediaFilter: 'all'}
    : LIBRARY_SCOPE;
}
