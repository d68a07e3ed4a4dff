import {findAdjacentDays, getPeriod} from '@/domain/calendar/period';
import {buildDaySections} from '@/domain/daySections';
import {createAssetsOn, parseDayKey} from '@/test/support/calendarDates';

describe('getPeriod', () => {
  it.each([
    ['2024-02-10', 'month', '2024-02-01', '2024-02-29'],
    ['2025-12-31', 'month', '2025-12-01', '2025-12-31'],
    ['1962-07-04', 'year', '1962-01-01', '1962-12-31'],
  ])('extends %s to its %s', (date, unit, firstDate, lastDate) => {
    expect(getPeriod(parseDayKey(date), unit)).toEqual({
      firstDayKey: parseDayKey(firstDate),
      lastDayKey: parseDayKey(lastDate),
    });
  });
});

describe('findAdjacentDays', () => {
  const todayKey = parseDayKey('2026-06-28');
  const sections = buildDaySections(
    createAssetsOn('2076-01-05', '2025-03-09', '2025-03-02', '2019-08-15'),
  );

  function findDaysAroundMonth(date) {
    const month = getPeriod(parseDayKey(date), 'month');
    return findAdjacentDays(sections, month, todayKey);
  }

  it('skips the empty months on both sides', () => {
    expect(findDaysAroundMonth('2026-06-01')).toEqual({
      previousDayKey: parseDayKey('2025-03-09'),
      nextDayKey: parseDayKey('2076-01-05'),
    });
  });

  it('stops at the current month although it is empty', () => {
    expect(findDaysAroundMonth('2025-03-01').nextDayKey).toBe(todayKey);
  });

  it('finds nothing before the oldest month', () => {
    expect(findDaysAroundMonth('2019-08-01').previousDayKey).toBeNull();
  });

  it('finds nothing after the newest month', () => {
    expect(findDaysAroundMonth('2076-01-01').nextDayKey).toBeNull();
  });
});
