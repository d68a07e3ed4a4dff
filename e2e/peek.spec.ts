import {expect, test} from '@/e2e/support/fixtures';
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

  test('sliding up opens the cell', async ({page, touchscreen}) => {
    await touchscreen.startTouch(cellCenter);
    await page.getByTestId('peek').waitFor();

    await touchscreen.moveTouch({x: cellCenter.x, y: cellCenter.y - 100});
    await touchscreen.endTouch();

    await expect(getSelectedTab(page)).toHaveText('Library');
  });

  test('two resting fingers show no peek', async ({page, touchscreen}) => {
    const otherCenter = await getCenter(
      page.getByRole('button', {name: /^June 22, 2026/}),
    );

    await touchscreen.startTouch(cellCenter);
    await touchscreen.startTouch(cellCenter, otherCenter);
    await page.waitForTimeout(LONG_PRESS_WAIT_MS);

    expect(await page.getByTestId('peek').count()).toBe(0);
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
