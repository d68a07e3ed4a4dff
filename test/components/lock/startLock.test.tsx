import {act, fireEvent, screen} from 'expo-router/testing-library';

import {
  confirmStart,
  enterPasscode,
  listPageIds,
  longPressCorner,
  renderSettings,
} from '@/test/support/lockScreens';
import {advanceTime, pressButton} from '@/test/support/renderApp';

const NO_PASSCODE = {parameters: {passcode: undefined}};

async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', {name}));
}

describe('passcode setup', () => {
  it('precedes the Start sheet if there is no passcode', async () => {
    await renderSettings(NO_PASSCODE);

    await pressButton('Start Kiosk');
    await enterPasscode('1357', 'Next');
    await enterPasscode('1357', 'Save');

    expect(screen.getByRole('button', {name: 'Start'})).toBeEnabled();
  });

  it('starts again if the two entries differ', async () => {
    await renderSettings(NO_PASSCODE);

    await pressButton('Set passcode');
    await enterPasscode('1357', 'Next');
    await enterPasscode('1358', 'Save');

    expect(
      screen.getByText("Passcodes didn't match. Start again."),
    ).toBeOnTheScreen();
    expect(screen.getByText('New passcode')).toBeOnTheScreen();
  });

  it('needs at least 4 digits', async () => {
    await renderSettings(NO_PASSCODE);

    await pressButton('Set passcode');
    await enterPasscode('135', 'Next');

    expect(screen.getByRole('button', {name: 'Next'})).toBeDisabled();
  });

  it('reports a keychain error', async () => {
    await renderSettings({...NO_PASSCODE, failingCalls: ['setSecret']});

    await pressButton('Start Kiosk');
    await enterPasscode('1357', 'Next');
    await enterPasscode('1357', 'Save');

    expect(screen.getByText("Couldn't save the passcode")).toBeOnTheScreen();
  });

  it('replaces the passcode without asking for the old one', async () => {
    await renderSettings();
    await pressButton('Change passcode');
    await enterPasscode('135790', 'Next');
    await enterPasscode('135790', 'Save');
    await pressButton('Start Kiosk');
    await confirmStart();

    await longPressCorner();
    await enterPasscode('135790');

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });
});

describe('Start', () => {
  it('states the asset count, how to unlock and that a restart unlocks', async () => {
    await renderSettings();

    await pressButton('Start Kiosk');

    expect(
      screen.getByText('Visitors see only these 2 items'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/hold a corner for 3 s/)).toBeOnTheScreen();
    expect(
      screen.getByText('Restarting Vitrine ends the lock'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['ios', 'Set up Guided Access', /open Accessibility/],
    ['android', 'Set up screen pinning', /App pinning/],
  ])('on %s links to "%s"', async (platform, linkLabel, instruction) => {
    await renderSettings({platform});
    await pressButton('Start Kiosk');

    await pressButton(linkLabel);

    expect(screen.getByText(instruction)).toBeOnTheScreen();
  });

  it('lets the owner change the source', async () => {
    await renderSettings({settings: {source: {kind: 'unset'}}});
    await pressButton('Start Exhibition');

    await pressButton(/^On display, Whole library/);
    await selectOption('Shop');
    await confirmStart();

    expect(listPageIds()).toEqual(['a', 'b']);
  });

  it.each(['listAssetPage', 'listAlbumAssetIds'])(
    'is disabled until %s resolves',
    async methodName => {
      const {device} = await renderSettings({stalledCalls: [methodName]});
      await pressButton('Start Kiosk');
      expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();

      await act(() => device.state.setState({stalledCalls: []}));
      await advanceTime(0);

      expect(screen.getByRole('button', {name: 'Start'})).toBeEnabled();
    },
  );

  it.each(['listAssetPage', 'listAlbumAssetIds'])(
    'offers Retry after %s rejects',
    async methodName => {
      const {device} = await renderSettings({failingCalls: [methodName]});
      await pressButton('Start Kiosk');
      device.state.setState({failingCalls: []});

      await pressButton('Retry');

      expect(await screen.findByRole('button', {name: 'Start'})).toBeEnabled();
    },
  );

  it('asks for full access if limited access hides the source album', async () => {
    await renderSettings({permissionStatus: 'limited'});

    expect(screen.getByText('Albums need full photo access')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Start Kiosk'})).toBeDisabled();
  });

  it.each([
    ['empty', [{id: 'shop', title: 'Shop', kind: 'user', assetIds: []}]],
    ['deleted', []],
  ])('is disabled if the source album is %s', async (_condition, albums) => {
    await renderSettings({albums});

    expect(screen.getByText('Album is empty')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Start Kiosk'})).toBeDisabled();
    expect(
      screen.getByRole('button', {name: 'Start Exhibition'}),
    ).toBeDisabled();
  });
});

describe('settings', () => {
  it("names the device's biometric method", async () => {
    await renderSettings({parameters: {biometricMethod: 'touchId'}});

    expect(
      screen.getByRole('switch', {name: 'Unlock with Touch ID'}),
    ).toBeEnabled();
  });

  it.each([
    ['Match', true],
    ['Cancel', false],
  ])(
    'after the prompt ends with %s, biometrics are on: %s',
    async (choice, isOn) => {
      const {device} = await renderSettings();
      device.showPrompt.mockResolvedValue(choice);
      const name = 'Unlock with Face ID';

      await fireEvent.press(screen.getByRole('switch', {name}));
      await advanceTime(0);

      expect(
        screen.getByRole('switch', {name, checked: isOn}),
      ).toBeOnTheScreen();
    },
  );

  it.each([
    [{biometricMethod: 'none'}, /no face or fingerprint sensor/],
    [{biometricStatus: 'notEnrolled'}, /Set up or allow Face ID/],
  ])(
    'explains why biometrics are unavailable for %j',
    async (parameters, explanation) => {
      await renderSettings({parameters});

      expect(screen.getByText(explanation)).toBeOnTheScreen();
    },
  );

  it.each([
    [10, 'Decrease idle time'],
    [600, 'Increase idle time'],
  ])('at idleSec=%d disables "%s"', async (idleSec, name) => {
    await renderSettings({settings: {idleSec}});

    await pressButton(`Idle time, ${idleSec} s`);

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });

  it('steps the opening hours by half an hour', async () => {
    await renderSettings({settings: {isScheduleEnabled: true}});
    await pressButton(/^Opening hours/);

    await pressButton('Increase end');

    expect(screen.getByText('9:00 AM – 6:30 PM')).toBeOnTheScreen();
  });
});
