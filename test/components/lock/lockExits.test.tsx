import {router} from 'expo-router';
import {act, screen} from 'expo-router/testing-library';

import {redirectSystemPath} from '@/app/+native-intent';
import {createRawAsset} from '@/test/support/createAsset';
import {
  confirmStart,
  listPageIds,
  renderLocked,
  renderSettings,
  unlockDisplay,
  enterPasscode,
} from '@/test/support/lockScreens';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
} from '@/test/support/renderApp';

const WIDGET_LINK = {path: 'vitrine://preview?assetId=z', initial: false};
const ALL_ELEMENTS = {includeHiddenElements: true};

function getNativeScreens() {
  return screen.container.queryAll(element => element.type === 'RNSScreen');
}

describe('while locked on assets a and b', () => {
  it("unmounts the owner's screens", async () => {
    await renderLocked();

    expect(screen.queryByRole('tab', ALL_ELEMENTS)).toBeNull();
  });

  it('has no control but unlock, even on a video', async () => {
    await renderLocked({
      assets: [createRawAsset({id: 'a', mediaType: 'video'})],
    });

    expect(screen.getByRole('button', ALL_ELEMENTS)).toHaveAccessibleName(
      'Unlock display',
    );
  });

  it('drops a widget link', async () => {
    await renderLocked();

    expect(redirectSystemPath(WIDGET_LINK)).toBeNull();
  });

  it.each([
    '/preview?assetId=z',
    '/editor?assetId=a',
    '/settings',
    '/map',
    '/unknown',
    '/locked',
  ])('stays locked after a navigation to %s', async href => {
    await renderLocked();

    await act(() => router.push(href));
    await advanceTime(1_000);

    expect(listPageIds()).toEqual(['a', 'b']);
    expect(getNativeScreens()).toHaveLength(1);
  });

  it("intercepts Android's back button", async () => {
    const {device} = await renderLocked({platform: 'android'});

    expect(await pressSystemBack(device)).toBe(true);
    expect(listPageIds()).toEqual(['a', 'b']);
  });

  it("disables iOS's back swipe", async () => {
    await renderLocked();

    expect(getNativeScreens()[0].props.gestureEnabled).toBe(false);
  });

  it('has no screen to go back to', async () => {
    await renderLocked();

    expect(router.canGoBack()).toBe(false);
  });

  it('hides the system bars', async () => {
    const {services} = await renderLocked();

    expect(getNativeScreens()[0].props.homeIndicatorHidden).toBe(true);
    expect(services.systemBars.isNavigationBarHidden()).toBe(true);
  });

  it('stays locked after a return from the background', async () => {
    const {device} = await renderLocked();

    await act(() => device.state.setState({isForeground: false}));
    await act(() => device.state.setState({isForeground: true}));

    expect(listPageIds()).toEqual(['a', 'b']);
  });

  it('keeps the screen awake', async () => {
    const {device} = await renderLocked();

    expect(device.wakeLockTags).toEqual(new Set(['lock']));
  });

  it("does not show the owner's toast", async () => {
    await renderSettings();
    await pressButton('Change passcode');
    await enterPasscode('1357', 'Next');
    await enterPasscode('1357', 'Save');
    await screen.findByText('Passcode saved');

    await pressButton('Start Kiosk');
    await confirmStart();

    expect(screen.queryByText('Passcode saved', ALL_ELEMENTS)).toBeNull();
  });
});

describe('after an unlock', () => {
  async function renderUnlocked() {
    const result = await renderLocked();
    await unlockDisplay();
    return result;
  }

  it('follows links again', async () => {
    await renderUnlocked();

    expect(redirectSystemPath(WIDGET_LINK)).toBe(WIDGET_LINK.path);
  });

  it('releases the wake lock', async () => {
    const {device} = await renderUnlocked();

    expect(device.wakeLockTags.size).toBe(0);
  });

  it("stops intercepting Android's back button", async () => {
    const {device} = await renderUnlocked();

    expect(device.backListeners).toEqual([]);
  });

  it('shows the navigation bar', async () => {
    const {services} = await renderUnlocked();

    expect(services.systemBars.isNavigationBarHidden()).toBe(false);
  });
});
