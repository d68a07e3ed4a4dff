import {applyEvents, createLockSession} from '@/test/support/lockSession';

describe('idle timeout', () => {
  const idleSession = createLockSession({mode: 'exhibition'});
  const playingSession = applyEvents(idleSession, ['clockTicked', 10_000]);
  const pausedSession = applyEvents(playingSession, ['touched', 15_000]);

  it('never starts a slideshow in Kiosk', () => {
    const session = applyEvents(createLockSession(), ['clockTicked', 900_000]);

    expect(session.state).toBe('locked');
  });

  it('leaves Exhibition idle before the timeout', () => {
    expect(applyEvents(idleSession, ['clockTicked', 9_999]).state).toBe('idle');
  });

  it('plays at the timeout', () => {
    expect(playingSession.state).toBe('playing');
  });

  it('counts from the last touch', () => {
    const session = applyEvents(
      idleSession,
      ['touched', 9_000],
      ['clockTicked', 18_999],
    );

    expect(session.state).toBe('idle');
  });

  it('pauses on a touch', () => {
    expect(pausedSession.state).toBe('paused');
  });

  it('resumes one timeout after the pause', () => {
    expect(applyEvents(pausedSession, ['clockTicked', 25_000]).state).toBe(
      'playing',
    );
  });

  it('does not resume behind the unlock sheet', () => {
    const session = applyEvents(
      playingSession,
      ['unlockRequested', 15_000],
      ['clockTicked', 40_000],
    );

    expect(session.state).toBe('paused');
  });

  it('resumes when an abandoned unlock sheet closes', () => {
    const session = applyEvents(
      playingSession,
      ['unlockRequested', 15_000],
      ['clockTicked', 45_000],
    );

    expect(session.state).toBe('playing');
  });

  it('returns the same session for a tick that changes nothing', () => {
    expect(applyEvents(playingSession, ['clockTicked', 11_000])).toBe(
      playingSession,
    );
  });
});

describe('schedule from 9:00 to 18:00', () => {
  function getTimeMs(localTime, day = 10) {
    return new Date(`2026-06-${day}T${localTime}`).getTime();
  }

  const options = {
    schedule: {startMinute: 540, endMinute: 1_080},
    timeMs: getTimeMs('17:00:00'),
  };
  const standbySession = applyEvents(
    createLockSession({...options, mode: 'exhibition'}),
    ['clockTicked', getTimeMs('17:59:59')],
    ['clockTicked', getTimeMs('18:00:00')],
  );
  const wokenSession = applyEvents(standbySession, [
    'touched',
    getTimeMs('20:00:00'),
  ]);

  it('enters standby at the end minute', () => {
    expect(standbySession).toMatchObject({
      mode: 'exhibition',
      state: 'standby',
    });
  });

  it('stays awake after a touch until the idle timeout', () => {
    const session = applyEvents(wokenSession, [
      'clockTicked',
      getTimeMs('20:00:09'),
    ]);

    expect(session.state).toBe('paused');
  });

  it('returns to standby at the idle timeout', () => {
    const session = applyEvents(wokenSession, [
      'clockTicked',
      getTimeMs('20:00:10'),
    ]);

    expect(session.state).toBe('standby');
  });

  it('plays again at the next start minute', () => {
    const session = applyEvents(standbySession, [
      'clockTicked',
      getTimeMs('09:00:00', 11),
    ]);

    expect(session.state).toBe('playing');
  });

  it('does not apply to Kiosk', () => {
    const session = applyEvents(createLockSession(options), [
      'clockTicked',
      getTimeMs('20:00:00'),
    ]);

    expect(session.state).toBe('locked');
  });
});
