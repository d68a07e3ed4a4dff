import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

const CENTER = {x: 195, y: 422};

/** Rounded to whole points. Adding 0 turns -0 into 0. */
async function getFrame(locator) {
  const box = await locator.boundingBox();
  return {
    left: Math.round(box.x) + 0,
    top: Math.round(box.y) + 0,
    right: Math.round(box.x + box.width),
    width: Math.round(box.width),
  };
}

function expectFrame(locator, expectedFrame) {
  return expect.poll(() => getFrame(locator)).toMatchObject(expectedFrame);
}

/** Waits until the asset is at rest in the pager and centered in the filmstrip. */
async function expectCurrentAsset(page, assetId) {
  await page.getByRole('button', {name: 'Info'}).waitFor();
  await expectFrame(page.getByTestId(`page-${assetId}`), {
    left: 0,
    top: 0,
    width: 390,
  });
  await expectFrame(page.getByTestId(`filmstrip-${assetId}`), {
    left: 169,
    width: 52,
  });
}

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

  await page.mouse.dblclick(CENTER.x, CENTER.y);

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

test('a swipe up opens Info', async ({page, openApp, touchscreen}) => {
  await openApp('/preview', {assetId: 'a20'});
  await expectCurrentAsset(page, 'a20');

  await touchscreen.swipeBetween(CENTER, {x: 195, y: 200});

  await expect(page.getByRole('region', {name: 'Info'})).toBeInViewport();
});

test('the filmstrip scrubs at asset 60,000 of 100,000', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/preview', {assetId: 'a60000', assetCount: 100_000});
  await page.getByText('60,000 of 100,000').waitFor({timeout: 60_000});
  await expectCurrentAsset(page, 'a60000');
  const {y} = await getCenter(page.getByTestId('filmstrip'));

  await touchscreen.swipeBetween({x: 360, y}, {x: 30, y});

  await expect(async () => {
    const pageId = await page
      .getByRole('img', {name: /^(Photo|Video|Live Photo),/})
      .getAttribute('data-testid');
    const assetNumber = Number(pageId.replace('page-a', ''));
    expect(assetNumber).toBeGreaterThanOrEqual(60_009);
    expect(
      await getFrame(page.getByTestId(`filmstrip-a${assetNumber}`)),
    ).toMatchObject({left: 169, width: 52});
  }).toPass({timeout: 20_000});
});

test('the current asset survives a narrow window, which has no filmstrip', async ({
  page,
  openApp,
}) => {
  await openApp('/preview', {assetId: 'a120'});
  await expectCurrentAsset(page, 'a120');

  await page.setViewportSize({width: 844, height: 390});
  await expectFrame(page.getByTestId('filmstrip-a120'), {left: 396});
  await page.setViewportSize({width: 320, height: 640});

  await expectFrame(page.getByTestId('page-a120'), {left: 0, width: 320});
  await expect(page.getByTestId('filmstrip')).toHaveCount(0);
});

test('dragging the seek bar seeks the video', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/preview', {assetId: 'a3', stalledCalls: 'loadVideo'});
  await page.getByRole('button', {name: 'Pause'}).tap();
  await page.evaluate(() =>
    window.fakeDevice.state.setState({stalledCalls: []}),
  );
  const {x, y} = await getCenter(
    page.getByRole('slider', {name: 'Video position'}),
  );

  await touchscreen.swipeBetween({x: x - 50, y}, {x, y});

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeCloseTo(4, 0);
});

test('a Live Photo plays while it is pressed', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/preview', {assetId: 'a2'});
  await expectCurrentAsset(page, 'a2');

  await touchscreen.startTouch(CENTER);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await touchscreen.endTouch();

  await expect(page.locator('video')).toHaveCount(0);
});

test('hidden controls return on a tap and take no input meanwhile', async ({
  page,
  openApp,
}) => {
  await openApp('/preview', {assetId: 'a20'});
  const deleteButton = page.getByRole('button', {name: 'Delete'});
  const {x, y} = await getCenter(deleteButton);
  await page.touchscreen.tap(CENTER.x, CENTER.y);
  await expect(deleteButton).toHaveCount(0);

  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('button', {name: 'Info'})).toBeVisible();
  await expect(page.getByRole('button', {name: "Don't Allow"})).toHaveCount(0);
});
