import {runWithPausedClock} from '@/e2e/support/clock';
import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

const LONG_PRESS_DURATION_MS = 400;
const FRAME_DURATION_MS = 16;

function getSelectedTab(page) {
  return page.getByRole('tab', {selected: true});
}

/** The clock must be paused, so that the peek cannot time out and open. */
async function waitForPeek(page) {
  await page.clock.runFor(LONG_PRESS_DURATION_MS);
  await page.getByTestId('peek').waitFor();
}

test.describe('on a Calendar cell', () => {
  let cellCenter;

  test.beforeEach(async ({page, openApp}) => {
    await openApp();
    cellCenter = await getCenter(
      page.getByRole('button', {name: 'June 26, 2026, 6 items'}),
    );
  });

  test('releasing closes the peek without opening the cell', async ({
    page,
    touchscreen,
  }) => {
    await runWithPausedClock(page, async () => {
      await touchscreen.startTouch(cellCenter);
      await waitForPeek(page);
      await touchscreen.endTouch();
    });

    await expect(page.getByTestId('peek')).toBeHidden();
    await expect(getSelectedTab(page)).toHaveText('Calendar');
  });

  test('releasing the mouse closes the peek without opening the cell', async ({
    page,
  }) => {
    await page.mouse.move(cellCenter.x, cellCenter.y);

    await runWithPausedClock(page, async () => {
      await page.mouse.down();
      await waitForPeek(page);
      await page.mouse.up();
    });

    await expect(page.getByTestId('peek')).toBeHidden();
    await expect(getSelectedTab(page)).toHaveText('Calendar');
  });

  test('holding on opens the cell', async ({page, touchscreen}) => {
    await runWithPausedClock(page, async () => {
      await touchscreen.startTouch(cellCenter);
      await waitForPeek(page);
      await page.clock.fastForward(2_000);
    });

    await expect(getSelectedTab(page)).toHaveText('Library');
    await expect(page.getByTestId('peek')).toBeHidden();
  });

  test('holding still after a scroll shows no peek', async ({
    page,
    touchscreen,
  }) => {
    await page.getByRole('radio', {name: 'Year'}).tap();
    const firstCard = page.getByRole('button', {name: /^2026, /});
    await expect(firstCard).toBeInViewport({ratio: 1});

    await runWithPausedClock(page, async () => {
      await touchscreen.startTouch({x: 200, y: 620});
      await touchscreen.moveTouch({x: 200, y: 220});
      await page.clock.runFor(LONG_PRESS_DURATION_MS);
    });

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
    const {x, y} = thumbnailCenter;

    await runWithPausedClock(page, async () => {
      await touchscreen.startTouch({x, y});
      await waitForPeek(page);
      await touchscreen.moveTouch({x, y: y - 100});
      await page.clock.runFor(FRAME_DURATION_MS);
      await touchscreen.endTouch();
    });

    await expect(page.getByTestId('page-b')).toBeInViewport({ratio: 0.9});
  });

  test('two fingers held on different rows can still pinch', async ({
    page,
    touchscreen,
  }) => {
    const thumbnail = page.getByTestId('thumbnail-b');
    const {width: initialWidth} = await thumbnail.boundingBox();
    const otherCenter = await getCenter(page.getByTestId('thumbnail-older'));

    await touchscreen.startTouch(thumbnailCenter, otherCenter);
    await page.clock.runFor(LONG_PRESS_DURATION_MS);
    await touchscreen.moveTouch(thumbnailCenter, {x: 80, y: 740});
    await touchscreen.endTouch();

    await expect
      .poll(async () => (await thumbnail.boundingBox())?.width)
      .toBeGreaterThan(initialWidth);
  });
});
