import {runWithPausedClock} from '@/e2e/support/clock';
import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

/** Ten photos in two rows, about 150 m apart; p9 is the newest. */
const library = {
  assets: Array.from({length: 10}, (_value, index) =>
    createLibraryAsset(`p${index}`, `2026-06-26T10:0${index}:00Z`, {
      latitude: 48.137 + (index % 2) * 0.0014,
      longitude: 11.575 + Math.floor(index / 2) * 0.002,
    }),
  ),
};
const THUMBNAIL_IDS = library.assets.map(({id}) => `thumbnail-${id}`).reverse();
const LONG_PRESS_DURATION_MS = 500;

async function openMap(page, openApp) {
  await openApp('/map', {library});
  await page.getByTestId('map-outlines').waitFor();
  const pins = page.getByTestId('cluster-pin');
  await expect(pins).toHaveText(['10']);
  return {pins, pinCenter: await getCenter(pins)};
}

function getThumbnailIds(page) {
  return page
    .getByTestId(/^thumbnail-/)
    .evaluateAll(elements => elements.map(element => element.dataset.testid));
}

test('check 5: ten photos at one location are one cluster that zooming in splits', async ({
  page,
  openApp,
  touchscreen,
}) => {
  const {pins, pinCenter} = await openMap(page, openApp);

  await expect(async () => {
    await touchscreen.pinchAt(pinCenter, 70, 360);
    expect(await pins.count()).toBeGreaterThan(1);
  }).toPass();
});

test('the wheel zooms, and zooming out merges the pins again', async ({
  page,
  openApp,
}) => {
  const {pins, pinCenter} = await openMap(page, openApp);
  await page.mouse.move(pinCenter.x, pinCenter.y);
  await page.mouse.wheel(0, -700);
  await expect(pins).not.toHaveCount(1);

  await page.mouse.wheel(0, 700);

  await expect(pins).toHaveText(['10']);
});

test('a mouse drag that starts on a pin pans and does not open it', async ({
  page,
  openApp,
}) => {
  const {pins, pinCenter} = await openMap(page, openApp);

  await page.mouse.move(pinCenter.x, pinCenter.y);
  // On a running clock, a delay before the first move would start a peek.
  await runWithPausedClock(page, async () => {
    await page.mouse.down();
    await page.mouse.move(pinCenter.x, pinCenter.y + 200, {steps: 10});
  });
  await page.mouse.up();

  await expect
    .poll(async () => (await getCenter(pins)).y)
    .toBeGreaterThan(pinCenter.y + 100);
  await expect(page).toHaveURL(/\/map/);
});

test('tapping a cluster opens its assets, newest first', async ({
  page,
  openApp,
}) => {
  const {pins} = await openMap(page, openApp);

  await pins.tap();

  await expect.poll(() => getThumbnailIds(page)).toEqual(THUMBNAIL_IDS);
});

test('a long-press on a pin peeks at its assets', async ({
  page,
  openApp,
  touchscreen,
}) => {
  const {pinCenter} = await openMap(page, openApp);

  await runWithPausedClock(page, async () => {
    await touchscreen.startTouch(pinCenter);
    await page.clock.runFor(LONG_PRESS_DURATION_MS);

    await expect(page.getByTestId('peek')).toContainText('10 items');
  });
});

test('dragging the sheet up shows all assets in the area', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openMap(page, openApp);
  const start = await getCenter(page.getByText('10 items in this area'));

  await touchscreen.swipeBetween(start, {x: start.x, y: start.y - 160});

  await expect.poll(() => getThumbnailIds(page)).toEqual(THUMBNAIL_IDS);
});

test('Info shows the mini map', async ({page, openApp}) => {
  await openApp('/preview', {library, assetId: 'p0'});

  await page.getByRole('button', {name: 'Info'}).tap();

  await expect(page.getByTestId('map-outlines')).toBeVisible();
});
