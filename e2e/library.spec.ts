import {doubleTapPoint, pauseClock} from '@/e2e/support/clock';
import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';
import {
  collectAllThumbnails,
  createDayAssets,
  getColumnCount,
  getDateIndex,
  getGrid,
  getHeaderOffset,
  getThumbnails,
  tapButton,
} from '@/e2e/support/grid';
import {getCenter} from '@/e2e/support/touchscreen';

test('check 2: Latest shows exactly 100 of 150 assets, newest first', async ({
  page,
  openApp,
}) => {
  await openApp('/');
  await tapButton(page, 'Latest');
  await expect(page.getByText('100 items')).toBeVisible();

  const thumbnails = await collectAllThumbnails(page);

  const allIds = await page.evaluate(() =>
    window.fakeDevice.mediaStore.listRecords().map(record => record.id),
  );
  expect(thumbnails.map(({assetId}) => assetId)).toEqual(allIds.slice(0, 100));
});

test('check 6: pinching out leaves fewer columns, also after a relaunch', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/library');
  await getThumbnails(page).first().waitFor();
  expect(await getColumnCount(page)).toBe(3);

  await touchscreen.pinchAt(await getCenter(getGrid(page)), 80, 240);
  await expect.poll(() => getColumnCount(page)).toBe(2);
  await page.reload();

  await getThumbnails(page).first().waitFor();
  expect(await getColumnCount(page)).toBe(2);
});

test('check 7: the Videos filter leaves only videos', async ({
  page,
  openApp,
}) => {
  await openApp('/library');
  await getThumbnails(page).first().waitFor();

  await tapButton(page, 'Videos');

  const thumbnails = await collectAllThumbnails(page);
  const videoIds = await page.evaluate(() =>
    window.fakeDevice.mediaStore
      .listRecords()
      .filter(record => record.mediaType === 'video')
      .map(record => record.id),
  );
  expect(thumbnails.map(({assetId}) => assetId)).toEqual(videoIds);
});

test('scrolling by a swipe shows the month and day', async ({
  page,
  openApp,
  touchscreen,
}) => {
  const assets = createDayAssets('a', '2024-03-09T12:00:00Z', 60);
  await openApp('/library', {library: {assets}});
  await getDateIndex(page).getByText('’24').waitFor();
  // Neither the peek's long-press nor the callout's timeout can elapse.
  await pauseClock(page);

  await touchscreen.swipeBetween({x: 250, y: 700}, {x: 250, y: 200});

  await expect(
    page.getByRole('button', {name: 'Choose a month or day'}),
  ).toHaveText('Mar 9, 2024');
});

test('a double tap on a Calendar day opens no thumbnail', async ({
  page,
  openApp,
}) => {
  const assets = createDayAssets('a', '2026-06-28T10:00:00Z', 30);
  await openApp('/', {library: {assets}});
  const dayCell = page.getByRole('button', {name: /, 30 items$/});
  await dayCell.tap({trial: true});

  await doubleTapPoint(page, await getCenter(dayCell), () =>
    getGrid(page).waitFor(),
  );

  await tapButton(page, 'Select');
  await expect(page.getByRole('heading', {name: '0 selected'})).toBeVisible();
});

test('sliding up from a peek opens Preview', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/library');
  const center = await getCenter(page.getByTestId('thumbnail-a7'));
  await touchscreen.startTouch(center);
  await page.getByText('Slide up to open').waitFor();

  await touchscreen.moveTouch({x: center.x, y: center.y - 100});

  await expect(page.getByTestId('page-a7')).toBeInViewport();
});

test.describe('in Asia/Shanghai', () => {
  test.use({timezoneId: 'Asia/Shanghai'});

  test('2024-12-31T16:30Z is indexed under January 2025', async ({
    page,
    openApp,
  }) => {
    const assets = [
      ...createDayAssets('newer', '2026-02-01T04:00:00Z', 30),
      createLibraryAsset('boundary', '2024-12-31T16:30:00Z'),
      ...createDayAssets('older', '2024-12-31T15:30:00Z', 30),
    ];
    await openApp('/library', {library: {assets}});
    const {x, y} = await getCenter(getDateIndex(page).getByText('’25'));

    await page.touchscreen.tap(x, y);

    await expect(page.getByTestId('date-index-month')).toHaveText('Jan');
    await expect.poll(() => getHeaderOffset(page, 'January 1, 2025')).toBe(0);
  });
});
