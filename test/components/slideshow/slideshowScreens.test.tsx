import {act, fireEvent, screen} from '@testing-library/react-native';
import {router} from 'expo-router';

import {
  advanceTime,
  pressButton,
  pressSystemBack,
  renderApp,
} from '@/test/support/renderApp';
import {
  createPhoto,
  createStoredSettings,
  getCurrentAssetId,
  playFor,
} from '@/test/support/slideshow';

describe('Slideshow screen', () => {
  function openSlideshow() {
    return renderApp({
      url: '/slideshow?assetId=b',
      assets: [
        createPhoto('a', {date: '2026-06-03T12:00:00'}),
        createPhoto('b', {date: '2026-06-02T12:00:00'}),
        createPhoto('c', {date: '2026-06-01T12:00:00'}),
      ],
    });
  }

  it('starts on the linked asset', async () => {
    await openSlideshow();

    expect(getCurrentAssetId()).toBe('b');
  });

  it('stays on the asset after Pause', async () => {
    await openSlideshow();
    await pressButton('Show controls');

    await pressButton('Pause');
    await playFor(10_000);

    expect(getCurrentAssetId()).toBe('b');
  });

  it('does not advance while a linked Preview covers it', async () => {
    await openSlideshow();
    await act(() => router.push('/preview?assetId=a'));

    await playFor(5_000);
    await act(() => router.back());

    expect(getCurrentAssetId()).toBe('b');
  });

  it('hides the controls after 5 s of playing', async () => {
    await openSlideshow();
    await pressButton('Show controls');

    await advanceTime(5_000);

    expect(screen.queryByRole('button', {name: 'Pause'})).toBeNull();
  });

  it('pauses when a screen reader shows the controls', async () => {
    await openSlideshow();

    await fireEvent(
      screen.getByRole('button', {name: 'Show controls'}),
      'accessibilityAction',
    );

    expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    const {device} = await openSlideshow();

    expect([...device.wakeLockTags]).toEqual(['slideshow']);
  });

  it('releases the wake lock on Close', async () => {
    const {device} = await openSlideshow();
    await pressButton('Show controls');

    await pressButton('Close');

    expect([...device.wakeLockTags]).toEqual([]);
  });

  it('returns to Preview on the asset shown after system back', async () => {
    const {app, device} = await openSlideshow();
    await playFor(5_000);

    await pressSystemBack(device);

    expect(app.getPathnameWithParams()).toBe('/preview?assetId=c');
  });

  it('can be closed while the library loads', async () => {
    const {app} = await renderApp({
      url: '/slideshow',
      stalledCalls: ['listNewestAssets'],
    });

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  it('shows "Nothing to play" when its assets are deleted elsewhere', async () => {
    const {device} = await openSlideshow();

    await act(() => device.mediaStore.removeRecords(['a', 'b', 'c']));

    expect(await screen.findByText('Nothing to play')).toBeOnTheScreen();
  });
});

describe('Slideshow settings', () => {
  async function readStoredSettings(device) {
    const json = await device.storage.getItem('vitrine.slideshowSettings');
    return JSON.parse(json).state;
  }

  it('replaces an invalid stored interval with 5 s', async () => {
    await renderApp({
      url: '/settings',
      storedItems: createStoredSettings({intervalSec: 0}),
    });

    expect(
      screen.getByRole('button', {name: 'Interval, 5 s'}),
    ).toBeOnTheScreen();
  });

  it.each([
    [3, 'Decrease interval'],
    [59, 'Increase interval'],
  ])('allows one step from %i s with %s', async (intervalSec, name) => {
    await renderApp({
      url: '/settings/slideshow-interval',
      storedItems: createStoredSettings({intervalSec}),
    });

    await pressButton(name);

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });

  it('previews the selected transition', async () => {
    await renderApp({url: '/settings/slideshow-transition'});

    await fireEvent.press(screen.getByRole('radio', {name: 'Zoom'}));

    expect(screen.getByLabelText('Transition preview: Zoom')).toBeOnTheScreen();
  });

  it.each([
    ['Loop', {isLooping: false}],
    ['Shuffle', {isShuffled: true}],
  ])('stores the %s switch', async (name, expectedSettings) => {
    const {device} = await renderApp({url: '/settings'});

    await fireEvent.press(screen.getByRole('switch', {name}));

    expect(await readStoredSettings(device)).toMatchObject(expectedSettings);
  });
});
