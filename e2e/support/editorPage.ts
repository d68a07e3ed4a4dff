import {createLibraryAsset} from '@/e2e/support/fixtures';

/** An animation starts a few frames after the tap that causes it. */
const STABLE_FRAME_COUNT = 10;

/** Opens the Editor on `original`, the only asset of the library. */
export async function openEditor(openApp, assetFields) {
  const asset = createLibraryAsset(
    'original',
    '2020-05-04T10:00:00Z',
    assetFields,
  );
  await openApp('/editor', {assetId: asset.id, library: {assets: [asset]}});
}

export async function tapButtons(page, ...names) {
  for (const name of names) {
    await page.getByRole('button', {name, exact: true}).tap();
  }
}

/** Resolves to the crop frame's locator once the frame has stopped animating. */
export async function waitForCropFrame(page) {
  const frame = page.getByTestId('crop-frame');
  // Waits until the controls are enabled and accept touches.
  await page.getByRole('button', {name: 'Rotate'}).tap({trial: true});
  await frame.evaluate(async (element, requiredCount) => {
    let previousBounds;
    for (let count = 0; count < requiredCount; count++) {
      await new Promise(requestAnimationFrame);
      const bounds = JSON.stringify(element.getBoundingClientRect());
      count = bounds === previousBounds ? count : 0;
      previousBounds = bounds;
    }
  }, STABLE_FRAME_COUNT);
  return frame;
}

/** `start` and `end` are [x, y] fractions of the crop frame. */
export async function dragCrop(page, touchscreen, start, end) {
  const frame = await waitForCropFrame(page);
  const {x, y, width, height} = await frame.boundingBox();
  const [startPoint, endPoint] = [start, end].map(([xFraction, yFraction]) => ({
    x: x + xFraction * width,
    y: y + yFraction * height,
  }));
  await touchscreen.startTouch(startPoint);
  await touchscreen.moveTouch(endPoint);
  // Chromium drops the tap that follows a fling, so the velocity is 0 first.
  await touchscreen.moveTouch(endPoint);
  await touchscreen.endTouch();
}

/** The records of the device's library, newest first. */
export function listRecords(page) {
  return page.evaluate(() => window.fakeDevice.mediaStore.listRecords());
}

/** Resolves to the record of the copy. */
export async function saveCopy(page) {
  await tapButtons(page, 'Save copy');
  await page.waitForURL(/\/preview\?.*assetId=created/);
  const [copy] = await listRecords(page);
  return copy;
}
