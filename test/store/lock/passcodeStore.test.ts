import {verifyPasscode} from '@/domain/lock/passcode';
import {PASSCODE_HASH_KEY} from '@/store/lock/passcodeStore';
import {startStores} from '@/test/support/startStores';

it('accepts a saved passcode after a relaunch', async () => {
  const {device, passcodeStore} = await startStores();
  await passcodeStore.getState().savePasscode('013579');

  const relaunchedStores = await startStores({device});

  const {passcodeHash} = relaunchedStores.passcodeStore.getState();
  expect(verifyPasscode('013579', passcodeHash)).toBe(true);
});

it('stores a bcrypt hash of cost 6, salted by the secure random source', async () => {
  const {services, passcodeStore} = await startStores();
  jest
    .spyOn(services.secureRandom, 'getRandomBytes')
    .mockReturnValue(new Uint8Array(16).fill(255));

  await passcodeStore.getState().savePasscode('1357');

  expect(await services.secureStorage.getSecret(PASSCODE_HASH_KEY)).toMatch(
    /^\$2b\$06\$9{21}u/,
  );
});

it('writes nothing outside secure storage', async () => {
  const {services, passcodeStore} = await startStores();
  jest.spyOn(services.secureStorage, 'setSecret').mockResolvedValue();
  jest.spyOn(services.keyValueStorage, 'setItem');

  await passcodeStore.getState().savePasscode('1357');

  expect(services.keyValueStorage.setItem).not.toHaveBeenCalled();
});

it.each(['', '123', '1234567', '12a4'])(
  'refuses to save "%s"',
  async passcode => {
    const {passcodeStore} = await startStores();

    await expect(
      passcodeStore.getState().savePasscode(passcode),
    ).rejects.toThrow('Invalid passcode');
  },
);

it('keeps the previous passcode if the new one cannot be stored', async () => {
  const {passcodeStore} = await startStores({
    parameters: {passcode: '2468'},
    failingCalls: ['setSecret'],
  });

  await expect(passcodeStore.getState().savePasscode('1357')).rejects.toThrow();

  expect(verifyPasscode('2468', passcodeStore.getState().passcodeHash)).toBe(
    true,
  );
});

it('has no default passcode', async () => {
  const {passcodeStore} = await startStores();

  expect(passcodeStore.getState().passcodeHash).toBeNull();
});

it('ignores a malformed hash, which no passcode could match', async () => {
  const {device, services} = await startStores();
  await services.secureStorage.setSecret(PASSCODE_HASH_KEY, 'malformed');

  const {passcodeStore} = await startStores({device});

  expect(passcodeStore.getState().passcodeHash).toBeNull();
});
