import {
  dragCrop,
  listRecords,
  openEditor,
  saveCopy,
  tapButtons,
  waitForCropFrame,
} from '@/e2e/support/editorPage';
import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';
import {createCellImage, readCellImage} from '@/e2e/support/imageFixtures';

const SOURCE_ROWS = ['RGBC', 'MYWK'];

test('check 9: saving an edit adds one asset and leaves the original unchanged', async ({
  page,
  openApp,
}) => {
  const image = await createCellImage(page, SOURCE_ROWS);
  const asset = createLibraryAsset('original', '2020-05-04T10:00:00Z', image);
  await openApp('/preview', {assetId: 'original', library: {assets: [asset]}});
  await tapButtons(page, 'Edit');
  const [original] = await listRecords(page);

  await tapButtons(page, 'Square', 'Rotate');
  const copy = await saveCopy(page);

  await expect(page.getByTestId(`page-${copy.id}`)).toBeInViewport();
  expect(await listRecords(page)).toEqual([copy, original]);
  expect(await readCellImage(page, copy.uri, 2, 2)).toEqual({
    width: 400,
    height: 400,
    rows: ['BW', 'GY'],
  });
});

test.describe('saved pixels', () => {
  test('equal the shown ones after a crop between flips and rotations', async ({
    page,
    openApp,
    touchscreen,
  }) => {
    await openEditor(openApp, await createCellImage(page, SOURCE_ROWS));
    await tapButtons(page, 'Rotate', 'Flip horizontal');
    await dragCrop(page, touchscreen, [0.5, 0], [0.5, 0.25]);
    await tapButtons(
      page,
      'Flip vertical',
      'Rotate',
      'Flip vertical',
      'Rotate',
    );
    const frame = await waitForCropFrame(page);
    const screenshot = await frame.screenshot();
    const screenshotUri = `data:image/png;base64,${screenshot.toString('base64')}`;

    const copy = await saveCopy(page);

    const shownImage = await readCellImage(page, screenshotUri, 2, 3);
    const savedImage = await readCellImage(page, copy.uri, 2, 3);
    expect(shownImage.rows).toEqual(['WB', 'YG', 'MR']);
    expect(savedImage.rows).toEqual(['WB', 'YG', 'MR']);
  });

  test('follow a crop that is dragged against the edge of the image', async ({
    page,
    openApp,
    touchscreen,
  }) => {
    await openEditor(openApp, await createCellImage(page, SOURCE_ROWS));
    await tapButtons(page, 'Square');

    await dragCrop(page, touchscreen, [0.5, 0.5], [1.4, 0.8]);
    const copy = await saveCopy(page);

    expect(await readCellImage(page, copy.uri, 2, 2)).toEqual({
      width: 400,
      height: 400,
      rows: ['BC', 'WK'],
    });
  });

  test('keep the transparency of a PNG', async ({page, openApp}) => {
    const image = await createCellImage(page, ['R.'], {mimeType: 'image/png'});
    await openEditor(openApp, {...image, filename: 'logo.png'});

    await tapButtons(page, 'Flip horizontal');
    const copy = await saveCopy(page);

    expect((await readCellImage(page, copy.uri, 2, 1)).rows).toEqual(['.R']);
  });

  for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
    test(`are the displayed top-left quarter with EXIF orientation ${orientation}`, async ({
      page,
      openApp,
      touchscreen,
    }) => {
      const rows = ['RGBKKK', 'CMYKKK', 'WWWWWW', 'WWWWWW'];
      const {uri} = await createCellImage(page, rows, {orientation});
      await openEditor(openApp, {uri, width: 0, height: 0});

      await dragCrop(page, touchscreen, [1, 1], [0.5, 0.5]);
      const copy = await saveCopy(page);

      expect(await readCellImage(page, copy.uri, 3, 2)).toEqual({
        width: 600,
        height: 400,
        rows: ['RGB', 'CMY'],
      });
    });
  }
});
