import {expect, test} from '@/e2e/support/fixtures';
import {
  getGrid,
  listFirstRowIds,
  listVisibleThumbnails,
  scrollGridBy,
  tapButton,
} from '@/e2e/support/grid';
import {getCenter} from '@/e2e/support/touchscreen';

function getThumbnailCenter(page, assetId) {
  return getCenter(page.getByTestId(`thumbnail-${assetId}`));
}

function getTitle(page) {
  return page.getByRole('heading', {name: /selected$/});
}

test.beforeEach(async ({page, openApp}) => {
  await openApp('/library');
  await tapButton(page, 'Select');
});

test('a sideways drag selects the range up to where it ends', async ({
  page,
  touchscreen,
}) => {
  await touchscreen.startTouch(await getThumbnailCenter(page, 'a2'));
  await touchscreen.moveTouch(await getThumbnailCenter(page, 'a3'));
  await touchscreen.moveTouch(await getThumbnailCenter(page, 'a8'));
  await touchscreen.moveTouch(await getThumbnailCenter(page, 'a6'));
  await touchscreen.endTouch();

  await expect(getTitle(page)).toHaveText('5 selected');
});

test('a drag that rests at the bottom edge scrolls and keeps selecting', async ({
  page,
  touchscreen,
}) => {
  const gridBounds = await getGrid(page).boundingBox();

  await touchscreen.startTouch(await getThumbnailCenter(page, 'a1'));
  await touchscreen.moveTouch(await getThumbnailCenter(page, 'a3'));
  await touchscreen.moveTouch({
    x: 330,
    y: gridBounds.y + gridBounds.height - 4,
  });

  await expect
    .poll(async () => parseInt(await getTitle(page).textContent()))
    .toBeGreaterThan(30);
});

test('a vertical drag scrolls and selects nothing', async ({
  page,
  touchscreen,
}) => {
  await touchscreen.swipeBetween({x: 250, y: 700}, {x: 250, y: 250});

  await expect.poll(() => listFirstRowIds(page)).not.toContain('a1');
  await expect(getTitle(page)).toHaveText('0 selected');
});

test('a new photo leaves the same assets shown and selected', async ({
  page,
}) => {
  await scrollGridBy(page, 2_000);
  const thumbnails = await listVisibleThumbnails(page);
  const selectedThumbnail = page.getByTestId(
    `thumbnail-${thumbnails[5].assetId}`,
  );
  await selectedThumbnail.tap();

  await page.evaluate(() => {
    const {mediaStore} = window.fakeDevice;
    const creationTimeMs = Date.now() + 2 * 86_400_000;
    mediaStore.addRecord({
      ...mediaStore.getRecord('a1'),
      id: 'new',
      creationTimeMs,
    });
  });

  await expect
    .poll(() => getGrid(page).evaluate(grid => grid.scrollTop))
    .toBeGreaterThan(2_000);
  expect(await listVisibleThumbnails(page)).toEqual(thumbnails);
  await expect(selectedThumbnail).toHaveAttribute('aria-selected', 'true');
  await expect(getTitle(page)).toHaveText('1 selected');
});
