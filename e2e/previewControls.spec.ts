import {doubleTapPoint} from '@/e2e/support/clock';
import {setDeviceState} from '@/e2e/support/deviceState';
import {expect, test} from '@/e2e/support/fixtures';
import {
  CENTER,
  CLOUD_VIDEO,
  expectCurrentAsset,
  expectFrame,
  getFrame,
} from '@/e2e/support/preview';
import {getCenter} from '@/e2e/support/touchscreen';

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
  await setDeviceState(page, {stalledCalls: []});
  const {x, y} = await getCenter(
    page.getByRole('slider', {name: 'Video position'}),
  );

  await touchscreen.swipeBetween({x: x - 50, y}, {x, y});

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeCloseTo(4, 0);
});

test('a cloud-only video plays after a failed download is retried', async ({
  page,
  openApp,
}) => {
  await openApp('/preview', {
    assetId: CLOUD_VIDEO.id,
    library: {assets: [CLOUD_VIDEO]},
    failingCalls: 'getFileUri',
  });
  await page.getByText("Couldn't download").waitFor();
  await setDeviceState(page, {failingCalls: []});

  await page.getByRole('button', {name: 'Retry'}).tap();

  await expect(page.locator('video')).toHaveJSProperty('paused', false);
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
  await expectCurrentAsset(page, 'a20');
  const deleteButton = page.getByRole('button', {name: 'Delete'});
  const {x, y} = await getCenter(deleteButton);
  await page.touchscreen.tap(CENTER.x, CENTER.y);
  await expect(deleteButton).toHaveCount(0);

  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('button', {name: 'Info'})).toBeVisible();
  await expect(page.getByRole('button', {name: "Don't Allow"})).toHaveCount(0);
});

test("a double tap on the Editor's Cancel does not reach Preview's Back", async ({
  page,
  openApp,
}) => {
  await openApp('/preview', {assetId: 'a20'});
  await page.getByRole('button', {name: 'Edit'}).tap();
  const cancelButton = page.getByRole('button', {name: 'Cancel'});
  await cancelButton.tap({trial: true});

  await doubleTapPoint(page, await getCenter(cancelButton), () =>
    page.getByRole('button', {name: 'Back'}).waitFor(),
  );

  await expectCurrentAsset(page, 'a20');
});
