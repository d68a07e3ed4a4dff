import {doubleTapPoint} from '@/e2e/support/clock';
import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';
import {
  CENTER,
  expectCurrentAsset,
  expectFrame,
  getFrame,
} from '@/e2e/support/preview';
import {getCenter} from '@/e2e/support/touchscreen';

test('a swipe moves the pager and the filmstrip to the next asset', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/preview', {assetId: 'a20'});
  await expectCurrentAsset(page, 'a20');

  await touchscreen.swipeBetween({x: 330, y: 422}, {x: 60, y: 422});

  await expectCurrentAsset(page, 'a21');
});

test('a pinch zooms about its focal point', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/preview', {assetId: 'a20'});
  await expectCurrentAsset(page, 'a20');

  await touchscreen.pinchAt({x: 130, y: 422}, 40, 220);

  const {left, width} = await getFrame(page.getByTestId('content-a20'));
  expect(width).toBeGreaterThan(600);
  expect((130 - left) / width).toBeCloseTo(130 / 390, 1);
});

test('a double tap zooms until the photo fills the window', async ({
  page,
  openApp,
}) => {
  await openApp('/preview', {assetId: 'a20'});
  await expectCurrentAsset(page, 'a20');

  await doubleTapPoint(page, CENTER, () => page.clock.runFor(100));

  await expectFrame(page.getByTestId('content-a20'), {top: 0, width: 1266});
});

test('a pan stops at the end of a zoomed panorama', async ({
  page,
  openApp,
  touchscreen,
}) => {
  const panorama = createLibraryAsset('a1', '2026-06-26T07:42:00Z', {
    width: 16_000,
    height: 3_600,
  });
  await openApp('/preview', {assetId: 'a1', library: {assets: [panorama]}});
  await expectCurrentAsset(page, 'a1');
  await touchscreen.pinchAt(CENTER, 100, 220);
  const content = page.getByTestId('content-a1');
  await expect
    .poll(async () => (await getFrame(content)).right)
    .toBeGreaterThan(420);

  await touchscreen.swipeBetween({x: 380, y: 422}, {x: 10, y: 422});

  await expectFrame(content, {right: 390});
});

test('a swipe down closes to the thumbnail of the asset last viewed', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/library');
  await page.getByTestId('thumbnail-a1').tap();
  await expectCurrentAsset(page, 'a1');
  for (const assetId of ['a6', 'a11', 'a16', 'a21']) {
    const {x, y} = await getCenter(page.getByTestId(`filmstrip-${assetId}`));
    await page.touchscreen.tap(x, y);
    await expectCurrentAsset(page, assetId);
  }

  await touchscreen.swipeBetween(CENTER, {x: 195, y: 700});

  await expect(page.getByTestId('page-a21')).toHaveCount(0);
  await expect(page.getByTestId('thumbnail-a21')).toBeInViewport();
});

test('the photo follows a downward drag and returns if it is abandoned', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/preview', {assetId: 'a20'});
  await expectCurrentAsset(page, 'a20');

  await touchscreen.startTouch(CENTER);
  await touchscreen.moveTouch({x: 195, y: 622});
  const draggedCenter = await getCenter(page.getByTestId('content-a20'));
  await touchscreen.moveTouch({x: 195, y: 480});
  await touchscreen.endTouch();

  expect(draggedCenter.y).toBeGreaterThan(560);
  await expectCurrentAsset(page, 'a20');
});
