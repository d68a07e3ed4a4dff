import {expect, test} from '@/e2e/support/fixtures';
import {
  getButton,
  getContentWidth,
  SHOP_PARAMETERS,
  startLock,
  storeSettings,
  swipeToNextPage,
  WINDOW_CENTER,
} from '@/e2e/support/lock';

test('check 11: Exhibition plays after 10 s, pauses on a tap and resumes 10 s later', async ({
  page,
  openApp,
}) => {
  await openApp('/settings', SHOP_PARAMETERS);
  await getButton(page, 'Idle time, 60 s').tap();
  await page.getByRole('radio', {name: '10 seconds'}).tap();
  await getButton(page, 'Back').tap();
  const slideshow = page.getByTestId('slideshow');

  await startLock(page, 'Start Exhibition');
  await expect(slideshow).toBeHidden();
  await page.clock.fastForward(10_000);
  await expect(slideshow).toBeVisible();

  await page.touchscreen.tap(WINDOW_CENTER.x, WINDOW_CENTER.y);
  await expect(page.getByText('Paused · swipe to browse')).toBeVisible();
  await expect(slideshow).toBeHidden();

  await page.clock.fastForward(10_000);
  await expect(slideshow).toBeVisible();
});

test.describe('with a slide interval of 60 s', () => {
  test.beforeEach(async ({page, openApp}) => {
    await storeSettings(page, 'slideshowSettings', {intervalSec: 60});
    await openApp('/settings', SHOP_PARAMETERS);
    await startLock(page, 'Start Exhibition');
  });

  /** Reaches the default idle timeout, and waits for the pager to unmount. */
  async function advanceToSlideshow(page) {
    await page.clock.fastForward(60_000);
    await expect(page.getByTestId(/^page-/)).toHaveCount(0);
  }

  test('the swipe that pauses the slideshow also pages', async ({
    page,
    touchscreen,
  }) => {
    await advanceToSlideshow(page);

    await swipeToNextPage(touchscreen);

    await expect(page.getByText('2 of 4')).toBeVisible();
  });

  test('a resumed slideshow resets the zoom', async ({page, touchscreen}) => {
    await touchscreen.pinchAt(WINDOW_CENTER, 60, 260);
    await expect.poll(() => getContentWidth(page, 'z')).toBeGreaterThan(390);

    await advanceToSlideshow(page);
    await page.touchscreen.tap(WINDOW_CENTER.x, WINDOW_CENTER.y);

    await expect.poll(() => getContentWidth(page, 'z')).toBe(390);
  });
});
