import {router} from 'expo-router';
import {act, screen} from 'expo-router/testing-library';

import {
  createRecords,
  getCurrentAssetId,
  renderPreview,
  runPageAction,
  SETTLE_DURATION_MS,
} from '@/test/support/preview';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
  renderApp,
} from '@/test/support/renderApp';

describe('a link to an asset', () => {
  it('opens that asset', async () => {
    await renderPreview('B');

    expect(
      screen.getByRole('img', {name: /^Photo, June 26, 2026, 7:41/}),
    ).toBeOnTheScreen();
  });

  it('has the whole library as its scope', async () => {
    await renderPreview('B');

    expect(screen.getByText(/2 of 4/)).toBeOnTheScreen();
  });

  it('accepts a PhotoKit id', async () => {
    await renderPreview('ph://B/L0/001', {
      assets: createRecords(['A', 'ph://B/L0/001']),
    });

    expect(getCurrentAssetId()).toBe('ph://B/L0/001');
  });

  it('withholds the total until the library has loaded', async () => {
    await renderPreview('B', {stalledCalls: ['listAssetPage']});

    expect(screen.getByText(/^7:41\sAM$/)).toBeOnTheScreen();
  });

  it('shows the loading state until the library has loaded', async () => {
    await renderPreview('Z', {stalledCalls: ['listAssetPage']});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('explains that an asset is missing', async () => {
    await renderPreview('Z');

    expect(screen.getByText("This item isn't available")).toBeOnTheScreen();
  });

  it.each([
    ['Open Settings', {permissionStatus: 'denied'}],
    ['Manage selection', {permissionStatus: 'limited'}],
    ['Retry', {failingCalls: ['listAssetPage']}],
  ])('offers %s on a device with %j', async (name, deviceOptions) => {
    await renderPreview('D', deviceOptions);

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });

  it('returns to the same asset after the user paged away from it', async () => {
    await renderPreview('B');
    await runPageAction('Next');

    await act(() => router.navigate('/preview?assetId=B'));

    expect(getCurrentAssetId()).toBe('B');
  });
});

describe('the second tap of a double tap', () => {
  it('is blocked while Preview opens', async () => {
    await renderApp({assets: createRecords('AB')});

    await act(() => router.navigate('/preview?assetId=B'));
    await advanceTime(250);

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  it.each(['Info', 'Edit'])('is blocked after %s', async name => {
    await renderPreview('B');

    await pressButton(name);

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  it('is not blocked after 300 ms', async () => {
    await renderPreview('B');
    await pressButton('Info');

    await advanceTime(300);

    expect(screen.queryByTestId('touch-blocker')).toBeNull();
  });
});

describe('a screen above Preview', () => {
  it('opens on the asset that was paged to', async () => {
    await renderPreview('B');
    await runPageAction('Next');

    await pressButton('Slideshow');

    expect(await screen.findByTestId('slide-C')).toBeOnTheScreen();
  });

  it('goes back to the asset that was paged to', async () => {
    await renderPreview('B');
    await runPageAction('Next');
    await pressButton('Edit');

    await pressButton('Cancel');

    expect(getCurrentAssetId()).toBe('C');
  });

  it('does not return to a Preview that closed meanwhile', async () => {
    const {device} = await renderPreview('B');
    await act(() => {
      device.backListeners.at(-1)();
      router.navigate('/editor?assetId=B');
    });
    await advanceTime(SETTLE_DURATION_MS);

    await pressButton('Cancel');

    expect(await screen.findByRole('tab', {name: 'Calendar'})).toBeSelected();
  });

  it('can name the asset that Preview was opened on', async () => {
    await renderPreview('B');
    await runPageAction('Next');
    await pressButton('Slideshow');

    await act(() =>
      router.dismissTo({pathname: '/preview', params: {assetId: 'B'}}),
    );

    expect(getCurrentAssetId()).toBe('B');
  });
});

describe('system back', () => {
  it('closes Info first', async () => {
    const {device} = await renderPreview('B');
    await pressButton('Info');

    await pressSystemBack(device);
    await advanceTime(SETTLE_DURATION_MS);

    expect(screen.queryByText('Show this day')).toBeNull();
    expect(getCurrentAssetId()).toBe('B');
  });

  it('closes a linked Preview to the tabs', async () => {
    const {device} = await renderPreview('B');

    await pressSystemBack(device);
    await advanceTime(SETTLE_DURATION_MS);

    expect(await screen.findByRole('tab', {name: 'Calendar'})).toBeSelected();
  });
});
