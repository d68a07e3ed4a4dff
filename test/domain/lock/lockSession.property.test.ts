import fc from 'fast-check';

import {reduceLockSession} from '@/domain/lock/lockSession';
import {createLockSession} from '@/test/support/lockSession';

const OPTIONS = {seed: 6, numRuns: 500};
const VISITOR_EVENT_TYPES = [
  'started',
  'touched',
  'clockTicked',
  'unlockRequested',
  'unlockCancelled',
  'passcodeRejected',
];
const OWNER_EVENT_TYPES = ['passcodeAccepted', 'biometricsAccepted'];

const modeArbitrary = fc.constantFrom('kiosk', 'exhibition');
const scheduleArbitrary = fc.option(
  fc.record({startMinute: fc.nat(1_439), endMinute: fc.nat(1_439)}),
);
const startArbitrary = fc.record({
  mode: modeArbitrary,
  schedule: scheduleArbitrary,
});

/** The times are unordered, as on a device whose clock is changed. */
function createEventsArbitrary(types, maxTimeMs) {
  return fc.array(
    fc.record({
      type: fc.constantFrom(...types),
      timeMs: fc.nat(maxTimeMs),
      mode: modeArbitrary,
      schedule: scheduleArbitrary,
      idleTimeoutMs: fc.nat(600_000),
    }),
    {maxLength: 80, size: 'max'},
  );
}

function listModes(initialSession, events) {
  let session = initialSession;
  return events.map(event => {
    session = reduceLockSession(session, event);
    return session.mode;
  });
}

it('never unlocks without a correct passcode or a biometric success', () => {
  const eventsArbitrary = createEventsArbitrary(
    VISITOR_EVENT_TYPES,
    172_800_000,
  );

  fc.assert(
    fc.property(startArbitrary, eventsArbitrary, (start, events) => {
      expect(listModes(createLockSession(start), events)).not.toContain('off');
    }),
    OPTIONS,
  );
});

it('never unlocks during a lockout', () => {
  const eventsArbitrary = createEventsArbitrary(
    [...VISITOR_EVENT_TYPES, ...OWNER_EVENT_TYPES],
    59_999,
  );

  fc.assert(
    fc.property(startArbitrary, eventsArbitrary, (start, events) => {
      const session = createLockSession({
        ...start,
        failedAttempts: 5,
        lockoutUntil: 60_000,
      });

      expect(listModes(session, events)).not.toContain('off');
    }),
    OPTIONS,
  );
});
