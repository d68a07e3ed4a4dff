import {weakMapMemoize} from 'reselect';

import type {Asset} from '@/domain/asset';
import {findFirstIndex} from '@/domain/binarySearch';
import {
  type DayKey,
  getDayKey,
  getUtcOffsetMs,
  MS_PER_DAY,
} from '@/domain/dayKey';

/** The assets of one local day: `startIndex` inclusive, `endIndex` exclusive. */
export type DaySection = {dayKey: DayKey; startIndex: number; endIndex: number};

/** Groups `assets`, which are newest first, by local day. */
export function buildDaySections(assets: readonly Asset[]): DaySection[] {
  const sections: DaySection[] = [];
  const assetCount = assets.length;
  let startIndex = 0;

  while (startIndex < assetCount) {
    const {timeMs} = assets[startIndex];
    const dayKey = getDayKey(timeMs);
    const midnightMs = dayKey * MS_PER_DAY - getUtcOffsetMs(timeMs);
    let endIndex = startIndex + 1;
    while (endIndex < assetCount && assets[endIndex].timeMs >= midnightMs) {
      endIndex++;
    }

    // midnightMs is inexact on a day when the UTC offset changes.
    while (getDayKey(assets[endIndex - 1].timeMs) < dayKey) {
      endIndex--;
    }
    while (
      endIndex < assetCount &&
      getDayKey(assets[endIndex].timeMs) >= dayKey
    ) {
      endIndex++;
    }

    sections.push({dayKey, startIndex, endIndex});
    startIndex = endIndex;
  }
  return sections;
}

/** `buildDaySections`, computed once per array for all screens. */
export const getDaySections: (
  assets: readonly Asset[],
) => readonly DaySection[] = weakMapMemoize(buildDaySections);

/**
 * The index of the section for `dayKey` or else the nearest older one; the
 * section count if there is none.
 */
export function findSectionIndex(
  sections: readonly DaySection[],
  dayKey: DayKey,
): number {
  return findFirstIndex(sections, section => section.dayKey <= dayKey);
}

/** The asset indices from `firstDayKey` to `lastDayKey`, both inclusive. */
export function findAssetRange(
  sections: readonly DaySection[],
  firstDayKey: DayKey,
  lastDayKey: DayKey,
): {startIndex: number; endIndex: number} {
  function countAssetsAfter(dayKey: DayKey): number {
    const sectionIndex = findSectionIndex(sections, dayKey);
    return sectionIndex === 0 ? 0 : sections[sectionIndex - 1].endIndex;
  }

  return {
    startIndex: countAssetsAfter(lastDayKey),
    endIndex: countAssetsAfter(firstDayKey - 1),
  };
}
