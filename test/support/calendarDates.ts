import {MS_PER_DAY} from '@/domain/dayKey';
import {createAsset} from '@/test/support/createAsset';

/** `date` has the form 2026-06-28. */
export function parseDayKey(date) {
  return Date.parse(date) / MS_PER_DAY;
}

/** An asset at local noon of each of `dates`, which are newest first. */
export function createAssetsOn(...dates) {
  return dates.map((date, index) =>
    createAsset({id: `a${index}`, date: `${date}T12:00:00`}),
  );
}
