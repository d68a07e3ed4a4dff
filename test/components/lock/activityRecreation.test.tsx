import {screen} from 'expo-router/testing-library';

import {
  enterPasscode,
  listPageIds,
  longPressCorner,
  renderLocked,
  unlockDisplay,
} from '@/test/support/lockScreens';
import {advanceTime, mountApp} from '@/test/support/renderApp';
import {getCurrentAssetId, playFor} from '@/test/support/slideshow';

/** Android keeps the JavaScript runtime and mounts the root component again. */
async function recreateActivity({device, services}, launchUrl) {
  await screen.unmount();
  device.state.setState({isForeground: false});
  device.state.setState({isForeground: true});
  await mountApp(services, launchUrl);
  await advanceTime(1_000);
}

function renderLockedAndroid(options) {
  return renderLocked({platform: 'android', ...options});
}

describe('after Android recreates the activity', () => {
  it.each(['/', '/preview?assetId=z'])(
    'stays locked with launchUrl=%s',
    async launchUrl => {
      const lockedApp = await renderLockedAndroid();

      await recreateActivity(lockedApp, launchUrl);

      expect(listPageIds()).toEqual(['a', 'b']);
    },
  );

  it('keeps the failed attempts', async () => {
    const lockedApp = await renderLockedAndroid();
    await longPressCorner();
    await enterPasscode('0000');

    await recreateActivity(lockedApp);

    expect(screen.getByText(/4 attempts left/)).toBeOnTheScreen();
  });

  it('drops an asset that is deleted afterwards', async () => {
    const lockedApp = await renderLockedAndroid();
    await recreateActivity(lockedApp);

    lockedApp.device.mediaStore.removeRecords(['a']);
    await advanceTime(1_000);

    expect(listPageIds()).toEqual(['b']);
  });

  it('continues the slideshow', async () => {
    const lockedApp = await renderLockedAndroid({
      buttonName: 'Start Exhibition',
    });
    await advanceTime(10_000);
    await recreateActivity(lockedApp);

    await playFor(5_000);

    expect(getCurrentAssetId()).toBe('b');
  });

  it('unlocks to Settings', async () => {
    await recreateActivity(await renderLockedAndroid());

    await unlockDisplay();

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });
});
