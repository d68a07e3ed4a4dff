import {
  type DisplaySchedule,
  isTimeScheduled,
} from '@/domain/lock/displaySchedule';

export type LockMode = 'kiosk' | 'exhibition';

/**
 * Kiosk stays `locked`. Exhibition is `idle` until its first idle timeout, then
 * `playing`, or `standby` outside its schedule, and `paused` after a touch.
 */
export type LockState =
  'unlocked' | 'locked' | 'idle' | 'playing' | 'paused' | 'standby';

export type LockSession = {
  mode: LockMode | 'off';
  state: LockState;
  idleTimeoutMs: number;
  schedule: DisplaySchedule | null;
  startedAt: number;
  lastActivityAt: number;
  isUnlockRequested: boolean;
  failedAttempts: number;
  lockoutUntil: number | null;
};

export type LockAction =
  | {
      type: 'started';
      mode: LockMode;
      idleTimeoutMs: number;
      schedule: DisplaySchedule | null;
    }
  | {type: 'touched'}
  | {type: 'clockTicked'}
  | {type: 'unlockRequested'}
  | {type: 'unlockCancelled'}
  | {type: 'passcodeRejected'}
  | {type: 'passcodeAccepted'}
  | {type: 'biometricsAccepted'};

type LockEvent = LockAction & {timeMs: number};

export const MAX_FAILED_ATTEMPT_COUNT = 5;
export const UNLOCK_PRESS_DURATION_MS = 3_000;
const LOCKOUT_DURATION_MS = 60_000;
const UNLOCK_REQUEST_TIMEOUT_MS = 30_000;

export const UNLOCKED_SESSION: LockSession = {
  mode: 'off',
  state: 'unlocked',
  idleTimeoutMs: 0,
  schedule: null,
  startedAt: 0,
  lastActivityAt: 0,
  isUnlockRequested: false,
  failedAttempts: 0,
  lockoutUntil: null,
};

/** Rounded up; 0 if there is no lockout at `timeMs`. */
export function getRemainingLockoutSec(
  {lockoutUntil}: LockSession,
  timeMs: number,
): number {
  const remainingMs = lockoutUntil === null ? 0 : lockoutUntil - timeMs;
  return Math.max(0, Math.ceil(remainingMs / 1_000));
}

export function isLockedOut(session: LockSession, timeMs: number): boolean {
  return getRemainingLockoutSec(session, timeMs) > 0;
}

function recordActivity(session: LockSession, timeMs: number): LockSession {
  const shouldPause =
    session.state === 'playing' || session.state === 'standby';
  return {
    ...session,
    state: shouldPause ? 'paused' : session.state,
    lastActivityAt: timeMs,
  };
}

function recordFailedAttempt(
  session: LockSession,
  timeMs: number,
): LockSession {
  const failedAttempts = session.failedAttempts + 1;
  const isLimitReached = failedAttempts >= MAX_FAILED_ATTEMPT_COUNT;
  return {
    ...recordActivity(session, timeMs),
    failedAttempts,
    lockoutUntil: isLimitReached ? timeMs + LOCKOUT_DURATION_MS : null,
  };
}

function expireLockout(session: LockSession, timeMs: number): LockSession {
  const {lockoutUntil, isUnlockRequested, lastActivityAt} = session;
  if (lockoutUntil === null || timeMs < lockoutUntil) {
    return session;
  }
  return {
    ...session,
    failedAttempts: 0,
    lockoutUntil: null,
    // An owner who waited for the countdown gets a full request timeout.
    lastActivityAt: isUnlockRequested ? lockoutUntil : lastActivityAt,
  };
}

function expireUnlockRequest(
  session: LockSession,
  timeMs: number,
): LockSession {
  const isExpired =
    session.isUnlockRequested &&
    !isLockedOut(session, timeMs) &&
    timeMs - session.lastActivityAt >= UNLOCK_REQUEST_TIMEOUT_MS;
  return isExpired ? {...session, isUnlockRequested: false} : session;
}

function applyIdleTimeout(session: LockSession, timeMs: number): LockSession {
  const {mode, schedule, isUnlockRequested} = session;
  const isIdle = timeMs - session.lastActivityAt >= session.idleTimeoutMs;
  if (mode !== 'exhibition' || isUnlockRequested || !isIdle) {
    return session;
  }
  const isScheduled = schedule === null || isTimeScheduled(schedule, timeMs);
  const state = isScheduled ? 'playing' : 'standby';
  return state === session.state ? session : {...session, state};
}

function reduceActiveSession(
  session: LockSession,
  {type, timeMs}: LockEvent,
): LockSession {
  const isEntryBlocked = isLockedOut(session, timeMs);

  switch (type) {
    case 'started':
      return session;
    case 'touched':
      return recordActivity(session, timeMs);
    case 'clockTicked':
      return applyIdleTimeout(expireUnlockRequest(session, timeMs), timeMs);
    case 'unlockRequested':
      return {...recordActivity(session, timeMs), isUnlockRequested: true};
    case 'unlockCancelled':
      return {...recordActivity(session, timeMs), isUnlockRequested: false};
    case 'passcodeRejected':
      return isEntryBlocked ? session : recordFailedAttempt(session, timeMs);
    case 'passcodeAccepted':
    case 'biometricsAccepted':
      // iOS keeps its biometric prompt open after the request has expired.
      return session.isUnlockRequested && !isEntryBlocked
        ? UNLOCKED_SESSION
        : session;
  }
}

export function reduceLockSession(
  session: LockSession,
  event: LockEvent,
): LockSession {
  if (session.mode !== 'off') {
    return reduceActiveSession(expireLockout(session, event.timeMs), event);
  }
  if (event.type !== 'started') {
    return session;
  }
  return {
    ...UNLOCKED_SESSION,
    mode: event.mode,
    state: event.mode === 'kiosk' ? 'locked' : 'idle',
    idleTimeoutMs: event.idleTimeoutMs,
    schedule: event.schedule,
    startedAt: event.timeMs,
    lastActivityAt: event.timeMs,
  };
}
