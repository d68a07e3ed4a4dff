import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

const LONG_PRESS_WAIT_MS = 700;

function getSelectedTab(page) {
  return page.getByRole('tab', {selected: true});
}

test.describe('on a Calendar cell', () => {
  let cellCenter;

  test.beforeEach(async ({page, openApp}) => {
    await page.clock.setSystemTime('2026-06-28T12:00:00Z');
    await openApp();
    cellCenter = await getCenter(
      page.getByRole('button', {name: 'June 26, 2026, 6 items'}),
    );
  });

  test('releasing closes the peek without opening the cell', async ({
    page,
    touchscreen,
  }) => {
    await touchscreen.startTouch(cellCenter);
    await page.getByTestId('peek').getByText('Friday, June 26').waitFor();

    await touchscreen.endTouch();

    await expect(page.getByTestId('peek')).toBeHidden();
    await expect(getSelectedTab(page)).toHaveText('Calendar');
  });

  test('releasing the mouse closes the peek without opening the cell', async ({
    page,
  }) => {
    await page.mouse.move(cellCenter.x, cellCenter.y);
    await page.mouse.down();
    await page.getByTestId('peek').waitFor();

    await page.mouse.up();

    await expect(page.getByTestId('peek')).toBeHidden();
    await expect(getSelectedTab(page)).toHaveText('Calendar');
  });

  test('holding on opens the cell', async ({page, touchscreen}) => {
    await touchscreen.startTouch(cellCenter);

    await expect(getSelectedTab(page)).toHaveText('Library');
    await expect(page.getByTestId('peek')).toBeHidden();
  });

  test('a scroll that comes to rest shows no peek', async ({
    page,
    touchscreen,
  }) => {
    await page.getByRole('radio', {name: 'Year'}).tap();
    const firstCard = page.getByRole('button', {name: /^2026, /});
    await expect(firstCard).toBeInViewport({ratio: 1});

    await touchscreen.startTouch({x: 200, y: 620});
    await touchscreen.moveTouch({x: 200, y: 220});
    await page.waitForTimeout(LONG_PRESS_WAIT_MS);

    expect(await page.getByTestId('peek').count()).toBe(0);
    await expect(firstCard).not.toBeInViewport();
  });
});

test.describe('on a Library thumbnail', () => {
  const assets = ['c', 'b', 'a'].map(id =>
    createLibraryAsset(id, '2026-06-26T10:00:00Z'),
  );
  const olderAsset = createLibraryAsset('older', '2026-06-25T10:00:00Z');
  let thumbnailCenter;

  test.beforeEach(async ({page, openApp}) => {
    await openApp('/library', {library: {assets: [...assets, olderAsset]}});
    await page.getByTestId('thumbnail-b').tap({trial: true});
    thumbnailCenter = await getCenter(page.getByTestId('thumbnail-b'));
  });

  test('sliding up opens Preview on that asset', async ({
    page,
    touchscreen,
  }) => {
    await touchscreen.startTouch(thumbnailCenter);
    await page.getByTestId('peek').waitFor();

    await touchscreen.moveTouch({
      ...thumbnailCenter,
      y: thumbnailCenter.y - 100,
    });
    await touchscreen.endTouch();

    await expect(page.getByTestId('page-b')).toBeInViewport({ratio: 0.9});
  });

  test('two fingers that rest on different rows can still pinch', async ({
    page,
    touchscreen,
  }) => {
    const thumbnail = page.getByTestId('thumbnail-b');
    const {width: initialWidth} = await thumbnail.boundingBox();
    const otherCenter = await getCenter(page.getByTestId('thumbnail-older'));

    await touchscreen.startTouch(thumbnailCenter, otherCenter);
    await page.waitForTimeout(LONG_PRESS_WAIT_MS);
    await touchscreen.moveTouch(thumbnailCenter, {x: 80, y: 740});
    await touchscreen.endTouch();

    await expect
      .poll(async () => (await thumbnail.boundingBox())?.width)
      .toBeGreaterThan(initialWidth);
  });
});
