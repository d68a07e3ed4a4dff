import {createLockDeviceOptions} from '@/test/support/lockDevice';
import {startStores} from '@/test/support/startStores';

it('starts with captions, the schedule and biometrics off', async () => {
  const {lockSettingsStore} = await startStores();

  expect(lockSettingsStore.getState().values).toMatchObject({
    captionKind: 'off',
    isScheduleEnabled: false,
    isBiometricsEnabled: false,
  });
});

it.each([
  [9, 60],
  [10, 10],
  [600, 600],
  [601, 60],
  ['30', 60],
])('reads a stored idleSec=%j as %d', async (idleSec, expectedIdleSec) => {
  const {lockSettingsStore} = await startStores(
    createLockDeviceOptions({settings: {idleSec}}),
  );

  expect(lockSettingsStore.getState().values.idleSec).toBe(expectedIdleSec);
});
