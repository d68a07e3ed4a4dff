import {LIBRARY_SCOPE} from '@/domain/assetScope';
import {createLockDeviceOptions, PASSCODE} from '@/test/support/lockDevice';
import {startLockedStores} from '@/test/support/lockStores';
import {
  flushDeviceEvents,
  returnToForeground,
  startStores,
} from '@/test/support/startStores';

describe('startLock', () => {
  it.each([
    ['there is no passcode', {parameters: {passcode: undefined}}],
    ['the library is loading', {stalledCalls: ['listAssetPage']}],
    ['the library failed to load', {failingCalls: ['listAssetPage']}],
    ['the membership is loading', {stalledCalls: ['listAlbumAssetIds']}],
    ['the membership failed to load', {failingCalls: ['listAlbumAssetIds']}],
    ['the album does not exist', {albums: []}],
  ])('does nothing if %s', async (_condition, options) => {
    const {getSession} = await startLockedStores(options);

    expect(getSession().mode).toBe('off');
  });

  it('does not replace the assets of a running lock', async () => {
    const {startLock, getLockedIds} = await startLockedStores();

    startLock('kiosk', LIBRARY_SCOPE);

    expect(getLockedIds()).toEqual(['a', 'b']);
  });

  it.each([
    [false, 'playing'],
    [true, 'standby'],
  ])(
    'outside the schedule with isScheduleEnabled=%s reaches state=%s',
    async (isScheduleEnabled, expectedState) => {
      const {getSession} = await startLockedStores({
        mode: 'exhibition',
        settings: {
          isScheduleEnabled,
          schedule: {startMinute: 0, endMinute: 60},
        },
      });

      await jest.advanceTimersByTimeAsync(10_000);

      expect(getSession().state).toBe(expectedState);
    },
  );

  it('does not survive a cold restart', async () => {
    const {device} = await startLockedStores();

    const {lockSessionStore} = await startStores({device});

    expect(lockSessionStore.getState().session.mode).toBe('off');
  });
});

describe('submitPasscode', () => {
  it.each([
    [PASSCODE, true],
    ['1357', false],
    [`${PASSCODE}0`, false],
    ['', false],
  ])('with "%s" returns %s', async (passcode, isUnlocked) => {
    const {requestUnlock, submitPasscode} = await startLockedStores();
    requestUnlock();

    expect(submitPasscode(passcode)).toBe(isUnlocked);
  });

  it('refuses a correct sixth attempt in the same tick as five wrong ones', async () => {
    const {requestUnlock, submitPasscode, getSession} =
      await startLockedStores();
    requestUnlock();

    ['0001', '0002', '0003', '0004', '0005', PASSCODE].forEach(submitPasscode);

    expect(getSession().mode).toBe('kiosk');
  });

  it('unlocks while the keychain is failing', async () => {
    const {device, requestUnlock, submitPasscode} = await startLockedStores();
    device.state.setState({failingCalls: ['getSecret']});
    requestUnlock();

    expect(submitPasscode(PASSCODE)).toBe(true);
  });

  it("stops all of the lock's timers", async () => {
    await startStores(createLockDeviceOptions());
    const unlockedTimerCount = jest.getTimerCount();
    const {requestUnlock, submitPasscode} = await startLockedStores();
    requestUnlock();

    submitPasscode(PASSCODE);

    expect(jest.getTimerCount()).toBe(unlockedTimerCount);
  });
});

describe('biometrics', () => {
  const settings = {isBiometricsEnabled: true};

  it('unlocks on a match', async () => {
    const {requestUnlock, getSession} = await startLockedStores({settings});

    requestUnlock();
    await flushDeviceEvents();

    expect(getSession().mode).toBe('off');
  });

  it('shows no prompt while the setting is off', async () => {
    const {device, requestUnlock} = await startLockedStores();

    requestUnlock();
    await flushDeviceEvents();

    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  it('shows no prompt during a lockout', async () => {
    const {device, requestUnlock, submitPasscode} = await startLockedStores({
      settings,
    });
    ['0001', '0002', '0003', '0004', '0005'].forEach(submitPasscode);

    requestUnlock();
    await flushDeviceEvents();

    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  it('shows no prompt after the enrollment was removed in the background', async () => {
    const {device, services, requestUnlock} = await startLockedStores({
      settings,
    });
    jest
      .spyOn(services.biometrics, 'getBiometricSupport')
      .mockResolvedValue({method: 'faceId', isEnrolled: false});
    await returnToForeground(device);

    requestUnlock();
    await flushDeviceEvents();

    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  it('leaves the keypad open, with all attempts, after a mismatch', async () => {
    const {device, requestUnlock, getSession} = await startLockedStores({
      settings,
    });
    device.showPrompt.mockResolvedValue('No Match');

    requestUnlock();
    await flushDeviceEvents();

    expect(getSession()).toMatchObject({
      isUnlockRequested: true,
      failedAttempts: 0,
    });
  });

  it('leaves the keypad open if the prompt rejects', async () => {
    const {requestUnlock, getSession} = await startLockedStores({
      settings,
      failingCalls: ['authenticateOwner'],
    });

    requestUnlock();
    await flushDeviceEvents();

    expect(getSession().isUnlockRequested).toBe(true);
  });

  it('shows one prompt for two quick requests', async () => {
    const {device, requestUnlock} = await startLockedStores({settings});

    requestUnlock();
    requestUnlock();
    await flushDeviceEvents();

    expect(device.showPrompt).toHaveBeenCalledTimes(1);
  });

  it('cancels an abandoned prompt', async () => {
    const {services, requestUnlock} = await startLockedStores({
      settings,
      stalledCalls: ['authenticateOwner'],
    });
    jest.spyOn(services.biometrics, 'cancelAuthentication');

    requestUnlock();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(services.biometrics.cancelAuthentication).toHaveBeenCalledTimes(1);
  });
});
