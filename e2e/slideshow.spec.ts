import {runWithPausedClock} from '@/e2e/support/clock';
import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';

const FADE_DURATION_MS = 150;
const PHOTOS = [
  createLibraryAsset('a', '2025-06-28T10:00:00Z'),
  createLibraryAsset('b', '2024-06-28T10:00:00Z', {uri: '/photos/koala.jpg'}),
  createLibraryAsset('c', '2023-06-28T10:00:00Z', {uri: '/photos/pika.jpg'}),
];

async function storeSettings(page, settings) {
  await page.addInitScript(
    state =>
      localStorage.setItem(
        'vitrine.slideshowSettings',
        JSON.stringify({state, version: 1}),
      ),
    settings,
  );
}

/** Advances the clock by half of the 60 s interval until `locator` is visible. */
async function fastForwardUntilVisible(page, locator) {
  await expect
    .poll(
      async () => {
        await page.clock.fastForward(30_000);
        return locator.isVisible();
      },
      {intervals: [100]},
    )
    .toBe(true);
}

test('the next photo slides fully into view after the interval', async ({
  page,
  openApp,
}) => {
  await storeSettings(page, {intervalSec: 2, transition: 'slide'});

  await openApp('/slideshow', {library: {assets: PHOTOS}});

  await expect(page.getByTestId('slide-b')).toBeInViewport({ratio: 1});
});

test('a video ends its slide before a longer interval does', async ({
  page,
  openApp,
}) => {
  const video = createLibraryAsset('video', '2026-01-01T10:00:00Z', {
    mediaType: 'video',
    videoUri: '/clips/kitten-yarn.mp4',
  });
  await storeSettings(page, {intervalSec: 60});

  await openApp('/slideshow', {library: {assets: [video, PHOTOS[1]]}});

  await expect(page.getByTestId('slide-b')).toBeVisible();
});

test('On this day without looping ends in Preview on its last asset', async ({
  page,
  openApp,
}) => {
  await storeSettings(page, {intervalSec: 60, isLooping: false});
  await openApp('/', {library: {assets: PHOTOS}});

  await page.getByRole('button', {name: 'Play slideshow'}).tap();
  await fastForwardUntilVisible(page, page.getByTestId('page-c'));

  await expect(page.getByTestId('page-c')).toBeInViewport();
  await expect(page.getByTestId('slideshow')).toBeHidden();
});

test('Close returns to the Preview below on the asset shown', async ({
  page,
  openApp,
}) => {
  await storeSettings(page, {intervalSec: 60});
  await openApp('/preview', {library: {assets: PHOTOS}, assetId: 'a'});
  const slideshowButton = page.getByRole('button', {name: 'Slideshow'});
  await slideshowButton.tap({trial: true});

  await runWithPausedClock(page, async () => {
    await slideshowButton.tap();
    await page.getByTestId('slide-a').waitFor();
    await fastForwardUntilVisible(page, page.getByTestId('slide-b'));
    await page.getByRole('button', {name: 'Show controls'}).tap();
    await page.clock.runFor(FADE_DURATION_MS);
    await page.getByRole('button', {name: 'Close'}).tap();
  });

  await expect(page.getByTestId('page-b')).toBeInViewport({ratio: 0.9});
});
