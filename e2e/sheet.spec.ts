import {expect, test} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

/** Pauses the page's clock, so that a slow machine cannot separate the taps. */
async function doubleTapElement(page, locator, waitForFirstTap) {
  await locator.tap({trial: true});
  const {x, y} = await getCenter(locator);
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x, y);
  await waitForFirstTap();
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

test.beforeEach(async ({page, openApp}) => {
  await page.clock.install();
  await openApp('/map', {networkState: 'offline'});
});

test('a double tap on the button of a sheet leaves it open', async ({page}) => {
  const sheet = page.getByRole('dialog', {name: 'Year'});
  const button = page.getByRole('button', {name: 'All years'});

  await doubleTapElement(page, button, () => sheet.waitFor());

  await expect(sheet).toBeInViewport({ratio: 1});
});

test('a double tap that closes a sheet does not reach the tab bar below', async ({
  page,
}) => {
  const sheet = page.getByRole('dialog', {name: 'Year'});
  await page.getByRole('button', {name: 'All years'}).tap();

  await doubleTapElement(page, sheet.getByRole('radio').last(), () =>
    sheet.waitFor({state: 'hidden'}),
  );

  await expect(page.getByRole('tab', {selected: true})).toHaveText('Map');
});
