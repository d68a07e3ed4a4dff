/** Minutes since local midnight. The range may cross midnight. */
export type DisplaySchedule = {startMinute: number; endMinute: number};

export const MINUTES_PER_DAY = 1_440;
export const SCHEDULE_STEP_MINUTES = 30;

function wrapMinute(minute: number): number {
  return (minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Equal start and end minutes mean the whole day. */
function getScheduledMinuteCount({
  startMinute,
  endMinute,
}: DisplaySchedule): number {
  return wrapMinute(endMinute - startMinute) || MINUTES_PER_DAY;
}

export function isMinuteScheduled(
  schedule: DisplaySchedule,
  minute: number,
): boolean {
  const minutesSinceStart = wrapMinute(minute - schedule.startMinute);
  return minutesSinceStart < getScheduledMinuteCount(schedule);
}

export function isTimeScheduled(
  schedule: DisplaySchedule,
  timeMs: number,
): boolean {
  const date = new Date(timeMs);
  return isMinuteScheduled(schedule, date.getHours() * 60 + date.getMinutes());
}

export function stepScheduleMinute(minute: number, direction: -1 | 1): number {
  return wrapMinute(minute + direction * SCHEDULE_STEP_MINUTES);
}
