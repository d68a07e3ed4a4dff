import {
  isTimeScheduled,
  stepScheduleMinute,
} from '@/domain/lock/displaySchedule';

describe('isTimeScheduled', () => {
  it.each([
    [9, 18, '08:59', false],
    [9, 18, '09:00', true],
    [9, 18, '17:59', true],
    [9, 18, '18:00', false],
    [22, 2, '21:59', false],
    [22, 2, '23:59', true],
    [22, 2, '00:00', true],
    [22, 2, '02:00', false],
    [9, 9, '08:59', true],
  ])(
    'from hour %d to hour %d, at %s, is %s',
    (startHour, endHour, localTime, isScheduled) => {
      const schedule = {startMinute: startHour * 60, endMinute: endHour * 60};
      const timeMs = new Date(`2026-06-10T${localTime}`).getTime();

      expect(isTimeScheduled(schedule, timeMs)).toBe(isScheduled);
    },
  );
});

describe('stepScheduleMinute', () => {
  it.each([
    [540, 1, 570],
    [1_410, 1, 0],
    [0, -1, 1_410],
  ])(
    'steps minute=%d in direction=%d to %d',
    (minute, direction, expectedMinute) => {
      expect(stepScheduleMinute(minute, direction)).toBe(expectedMinute);
    },
  );
});
