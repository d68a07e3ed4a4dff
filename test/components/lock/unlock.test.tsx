import {fireEvent, screen} from 'expo-router/testing-library';
import {AccessibilityInfo} from 'react-native';

import {PASSCODE} from '@/test/support/lockDevice';
import {
  confirmStart,
  enterPasscode,
  longPressCorner,
  longPressPoint,
  renderLocked,
  unlockDisplay,
} from '@/test/support/lockScreens';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
  renderApp,
} from '@/test/support/renderApp';

describe('unlock sheet', () => {
  it('opens on a long-press in a corner', async () => {
    await renderLocked();

    await longPressCorner();

    expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  });

  it('stays closed after a long-press outside the corners', async () => {
    await renderLocked();

    await longPressPoint({x: 20, y: 300});

    expect(screen.queryByText('Enter passcode')).toBeNull();
  });

  it('closes by itself after 30 s', async () => {
    await renderLocked();
    await longPressCorner();

    await advanceTime(30_000);

    expect(screen.queryByText('Enter passcode')).toBeNull();
  });

  it("closes on Android's back button, and the lock remains", async () => {
    const {device} = await renderLocked({platform: 'android'});
    await longPressCorner();

    await pressSystemBack(device);

    expect(screen.getByTestId('page-a')).toBeOnTheScreen();
  });

  it('counts down the remaining attempts', async () => {
    await renderLocked();
    await longPressCorner();

    await enterPasscode('0000');

    expect(
      screen.getByText('Wrong passcode. 4 attempts left.'),
    ).toBeOnTheScreen();
  });

  it('offers biometrics again after a mismatch', async () => {
    const {device} = await renderLocked({
      settings: {isBiometricsEnabled: true},
    });
    device.showPrompt.mockResolvedValueOnce('No Match');
    await longPressCorner();

    await pressButton('Unlock with Face ID');

    expect(await screen.findByRole('tab', {name: 'Settings'})).toBeSelected();
  });
});

describe('with a screen reader, which sends no touches', () => {
  beforeEach(async () => {
    await renderLocked();
    await fireEvent(
      screen.getByRole('button', {name: 'Unlock display'}),
      'accessibilityTap',
    );
  });

  it('unlocks with the passcode', async () => {
    await enterPasscode(PASSCODE);

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });

  it("restarts the sheet's timeout with each digit", async () => {
    await advanceTime(20_000);
    await pressButton('2');

    await advanceTime(20_000);

    expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  });

  it('announces the remaining attempts', async () => {
    await enterPasscode('0000');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Wrong passcode. 4 attempts left.',
    );
  });
});

describe('after five wrong passcodes', () => {
  beforeEach(async () => {
    await renderLocked();
    await longPressCorner();
    for (const passcode of ['0001', '0002', '0003', '0004', '0005']) {
      await enterPasscode(passcode);
    }
  });

  it('disables the keypad', () => {
    expect(screen.getByRole('button', {name: '1'})).toBeDisabled();
  });

  it('announces the lockout without its countdown', async () => {
    await advanceTime(3_000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Too many attempts.',
    );
  });

  it('continues the countdown after the sheet is closed and opened', async () => {
    await pressButton('Cancel');
    await advanceTime(20_000);

    await longPressCorner();

    expect(
      screen.getByText('Too many attempts. Try again in 40 s.'),
    ).toBeOnTheScreen();
  });

  it('accepts the passcode after 60 s', async () => {
    await advanceTime(60_000);

    await enterPasscode(PASSCODE);

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });
});

describe('route restoration', () => {
  it('returns to Settings after each of two locks', async () => {
    const {app} = await renderLocked();
    await unlockDisplay();
    await pressButton('Start Exhibition');
    await confirmStart();

    await unlockDisplay();

    expect(app.getPathname()).toBe('/settings');
  });

  it('redirects a link to the locked route while there is no lock', async () => {
    await renderApp({url: '/locked'});

    expect(await screen.findByRole('tab', {name: 'Calendar'})).toBeSelected();
  });
});
