import {act, screen} from 'expo-router/testing-library';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createLockDeviceOptions, PASSCODE} from '@/test/support/lockDevice';
import {advanceTime, pressButton, renderApp} from '@/test/support/renderApp';

export function renderSettings(options = {}) {
  return renderApp({url: '/settings', ...createLockDeviceOptions(options)});
}

export async function confirmStart() {
  await pressButton('Start');
  await advanceTime(0);
  // The pager mounts the neighboring pages after the first one is shown.
  await advanceTime(200);
}

export async function renderLocked({
  buttonName = 'Start Kiosk',
  ...options
} = {}) {
  const result = await renderSettings(options);
  await pressButton(buttonName);
  await confirmStart();
  return result;
}

export async function longPressPoint(point) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('unlock-long-press'), [point]),
  );
  await advanceTime(0);
}

export function longPressCorner() {
  return longPressPoint({x: 20, y: 20});
}

export async function enterPasscode(passcode, submitLabel = 'Unlock') {
  for (const digit of passcode) {
    await pressButton(digit);
  }
  await pressButton(submitLabel);
  await advanceTime(0);
}

export async function unlockDisplay() {
  await longPressCorner();
  await enterPasscode(PASSCODE);
}

/** The ids of all mounted pages, including those out of view. */
export function listPageIds() {
  return screen
    .queryAllByTestId(/^page-/, {includeHiddenElements: true})
    .map(page => page.props.testID.replace('page-', ''));
}
