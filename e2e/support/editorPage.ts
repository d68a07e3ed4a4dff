import {createLibraryAsset} from '@/e2e/support/fixtures';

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

/** Resolves once the frame has stopped animating. */
export async function getCropFrame(page) {
  const frame = await page.getByTestId('crop-frame').elementHandle();
  await frame.waitForElementState('stable');
  return frame.boundingBox();
}

/** `start` and `end` are [x, y] fractions of the crop frame. */
export async function dragCrop(page, touchscreen, start, end) {
  const {x, y, width, height} = await getCropFrame(page);
  const [startPoint, endPoint] = [start, end].map(([xFraction, yFraction]) => ({
    x: x + xFraction * width,
    y: y + yFraction * height,
  }));
  await touchscreen.swipeBetween(startPoint, endPoint);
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
