import {screen} from 'expo-router/testing-library';
import {AccessibilityInfo} from 'react-native';

import {createRawAssetsAt, MUNICH} from '@/test/support/mapFixtures';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
} from '@/test/support/renderApp';
import {renderMap} from '@/test/support/renderMap';

const TOAST_MESSAGE = "You're still offline";

/** This screen has both a sheet and an action that shows a toast. */
function renderOfflineMap() {
  AccessibilityInfo.announceForAccessibility.mockClear();
  return renderMap({assets: createRawAssetsAt([MUNICH]), isOnline: false});
}

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

describe('Toast', () => {
  it('disappears after 4 s, also if another screen opens meanwhile', async () => {
    await renderOfflineMap();
    await pressButton('Try again');
    await advanceTime(3_000);

    await pressButton('Show all');
    await advanceTime(1_000);

    expect(screen.queryByText(TOAST_MESSAGE)).not.toBeOnTheScreen();
  });

  it('is announced once, also if another screen opens meanwhile', async () => {
    await renderOfflineMap();
    await pressButton('Try again');

    await pressButton('Show all');

    expect(getAnnouncements()).toEqual([TOAST_MESSAGE]);
  });
});

describe('Sheet', () => {
  it('moves a screen reader to its title when it has opened', async () => {
    const {services} = await renderOfflineMap();
    const focusView = jest.spyOn(services.accessibility, 'focusView');

    await pressButton('All years');
    await advanceTime(300);

    expect(focusView.mock.calls.map(([view]) => view.props.children)).toEqual([
      'Year',
    ]);
  });

  it('dismisses an earlier toast', async () => {
    await renderOfflineMap();
    await pressButton('Try again');

    await pressButton('All years');

    expect(screen.queryByText(TOAST_MESSAGE)).not.toBeOnTheScreen();
  });

  it('closes on Android back', async () => {
    const {device} = await renderOfflineMap();
    await pressButton('All years');

    await pressSystemBack(device);

    expect(screen.queryByRole('heading', {name: 'Year'})).not.toBeOnTheScreen();
  });
});

describe('ReturnTapGuard', () => {
  it.each([
    [299, 1],
    [300, 0],
  ])(
    '%p ms after Back, has %p touch blockers',
    async (elapsedMs, expectedCount) => {
      await renderOfflineMap();
      await pressButton('Show all');

      await pressButton('Back');
      await advanceTime(elapsedMs);

      expect(screen.queryAllByTestId('touch-blocker')).toHaveLength(
        expectedCount,
      );
    },
  );
});
