import {createDayKey} from '@/domain/dayKey';
import {createAsset} from '@/test/support/createAsset';
import {
  formatBadgeHint,
  formatDayTitle,
  formatIndexLabel,
} from '@/utils/gridLabels';

describe('formatDayTitle', () => {
  const todayKey = createDayKey({year: 2026, month: 6, day: 28});

  it.each([
    [0, 'Today'],
    [1, 'Yesterday'],
    [2, 'June 26'],
    [365, 'June 28, 2025'],
  ])('names the day %d days ago %p', (daysAgo, expectedTitle) => {
    expect(
      formatDayTitle(todayKey - daysAgo, todayKey, 'en-US', {isCompact: false}),
    ).toBe(expectedTitle);
  });

  it('abbreviates the month of another year in a compact header', () => {
    expect(
      formatDayTitle(todayKey - 365, todayKey, 'en-US', {isCompact: true}),
    ).toBe('Jun 28, 2025');
  });
});

describe('formatIndexLabel', () => {
  const dayKey = createDayKey({year: 2009, month: 3, day: 4});

  it.each([
    ['year', '’09'],
    ['month', 'Mar'],
    ['day', '4'],
  ])('abbreviates the %s to %p', (level, expectedLabel) => {
    expect(formatIndexLabel(dayKey, level, 'en-US')).toBe(expectedLabel);
  });
});

describe('formatBadgeHint', () => {
  it('names each badge', () => {
    const asset = createAsset({
      mediaType: 'video',
      durationMs: 24_000,
      isFavorite: true,
    });

    expect(formatBadgeHint(asset, true)).toBe(
      '0:24, Favorite, Stored in the cloud',
    );
  });

  it('is empty for a photo without badges', () => {
    expect(formatBadgeHint(createAsset(), false)).toBe('');
  });
});
