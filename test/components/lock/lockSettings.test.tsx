import {fireEvent, screen} from 'expo-router/testing-library';

import {
  confirmStart,
  enterPasscode,
  longPressCorner,
  renderSettings,
} from '@/test/support/lockScreens';
import {advanceTime, pressButton} from '@/test/support/renderApp';

const NO_PASSCODE = {parameters: {passcode: undefined}};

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

describe('biometrics row', () => {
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
});

describe('Exhibition settings', () => {
  it.each([
    [10, 'Decrease idle time'],
    [600, 'Increase idle time'],
  ])('at idleSec=%d disables "%s"', async (idleSec, name) => {
    await renderSettings({settings: {idleSec}});

    await pressButton(`Idle time, ${idleSec} s`);

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });

  it('blocks the second tap of a double tap that opens a form', async () => {
    await renderSettings();

    await pressButton(/^Opening hours/);

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  it('steps the opening hours by half an hour', async () => {
    await renderSettings({settings: {isScheduleEnabled: true}});
    await pressButton(/^Opening hours/);

    await pressButton('Increase end');

    expect(screen.getByText('9:00 AM – 6:30 PM')).toBeOnTheScreen();
  });
});
