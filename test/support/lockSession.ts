import {reduceLockSession, UNLOCKED_SESSION} from '@/domain/lock/lockSession';

/** A session that started at `timeMs`, with an idle timeout of 10 s. */
export function createLockSession({
  mode = 'kiosk',
  schedule = null,
  timeMs = 0,
  ...overrides
} = {}) {
  const session = reduceLockSession(UNLOCKED_SESSION, {
    type: 'started',
    mode,
    idleTimeoutMs: 10_000,
    schedule,
    timeMs,
  });
  return {...session, ...overrides};
}

/** Each event is `[type, timeMs]`. */
export function applyEvents(session, ...events) {
  return events
    .map(([type, timeMs]) => ({type, timeMs}))
    .reduce(reduceLockSession, session);
}
