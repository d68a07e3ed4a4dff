import {range} from 'es-toolkit/math';

import {doubleTapPoint, runWithPausedClock} from '@/e2e/support/clock';
import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

function createLibrary(...creationDates) {
  return {
    assets: creationDates.map((date, index) =>
      createLibraryAsset(`a${index}`, date),
    ),
  };
}

test('check 3: a day with 3 photos shows 3 and opens the Library on that day', async ({
  page,
  openApp,
}) => {
  await openApp('/', {
    library: createLibrary(
      '2026-06-27T08:00:00Z',
      '2026-06-26T10:00:00Z',
      '2026-06-26T09:00:00Z',
      '2026-06-26T08:00:00Z',
    ),
  });
  const cell = page.getByRole('button', {name: 'June 26, 2026, 3 items'});
  await expect(cell.getByText('3', {exact: true})).toBeVisible();

  await cell.tap();

  await expect(page.getByRole('tab', {selected: true})).toHaveText('Library');
  await expect(page.getByTestId(/^thumbnail-a[123]$/)).toHaveCount(3);
  await expect(page.getByTestId('thumbnail-a0')).toBeHidden();
});

test('check 4: a swipe to the left changes Day to Month', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp();
  const start = await getCenter(page.getByLabel('June 19, 2026, No items'));

  await touchscreen.swipeBetween(start, {x: start.x - 220, y: start.y + 10});

  await expect(page.getByRole('radio', {name: 'Month'})).toBeChecked();
  await expect(page.getByRole('button', {name: /^June 2026/})).toBeInViewport({
    ratio: 1,
  });
});

test('taps lead from a year to a month to a day', async ({page, openApp}) => {
  await openApp('/', {library: createLibrary('2019-02-03T12:00:00Z')});
  await page.getByRole('radio', {name: 'Year'}).tap();

  for (const period of ['2019', 'February 2019', 'February 3, 2019']) {
    await page
      .getByRole('button', {name: `${period}, 1 item`, exact: true})
      .tap();
  }

  await expect(page.getByTestId('thumbnail-a0')).toBeVisible();
});

test('a double tap on a month opens none of its days', async ({
  page,
  openApp,
}) => {
  const dates = range(1, 29).map(day =>
    new Date(Date.UTC(2026, 4, day, 12)).toISOString(),
  );
  await openApp('/', {library: createLibrary(...dates)});
  await page.getByRole('radio', {name: 'Month'}).tap();
  const monthCard = page.getByRole('button', {name: /^May 2026/});
  await expect(monthCard).toBeInViewport({ratio: 1});
  await page.getByText('On this day').waitFor({state: 'detached'});
  const {x, y} = await getCenter(monthCard);

  await runWithPausedClock(page, async () => {
    await page.touchscreen.tap(x, y);
    await page.getByText('On this day').waitFor();
    await page.clock.runFor(280);
    await page.touchscreen.tap(x, y);
  });

  await expect(page.getByRole('tab', {selected: true})).toHaveText('Calendar');
});

test('a mouse drag that starts on a cell swipes instead of opening it', async ({
  page,
  openApp,
}) => {
  await openApp('/', {library: createLibrary('2026-06-27T08:00:00Z')});
  const cell = page.getByRole('button', {name: 'June 27, 2026, 1 item'});
  await cell.hover();
  const {x, y} = await getCenter(cell);

  await runWithPausedClock(page, async () => {
    await page.mouse.down();
    await page.mouse.move(x - 240, y, {steps: 3});
    await page.mouse.up();
  });

  await expect(page.getByRole('button', {name: /^June 2026/})).toBeInViewport({
    ratio: 1,
  });
});

test('the year in the top row stays there after a rotation', async ({
  page,
  openApp,
}) => {
  const dates = range(2010, 2027).map(year => `${year}-01-15T12:00:00Z`);
  await openApp('/', {library: createLibrary(...dates)});
  await page.getByRole('radio', {name: 'Year'}).tap();
  await page.getByText('January').waitFor({state: 'detached'});
  const yearCard = page.getByRole('button', {name: /^2023, /});
  await yearCard.evaluate(element => element.scrollIntoView());
  await page.getByRole('button', {name: /^2019, /}).waitFor();

  await page.setViewportSize({width: 844, height: 390});

  await expect
    .poll(async () => (await yearCard.boundingBox())?.height)
    .toBe(150);
  await expect(yearCard).toBeInViewport({ratio: 1});
});

test('dragging On this day up reveals its assets', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/', {library: createLibrary('2024-06-28T08:00:00Z')});
  const start = await getCenter(page.getByText('1 item from 1 year'));

  await touchscreen.swipeBetween(start, {x: start.x, y: start.y - 200});

  await expect(
    page.getByRole('button', {name: /^Photo, June 28, 2024/}),
  ).toBeInViewport({ratio: 1});
});

test('a double tap on the handle of On this day only collapses it', async ({
  page,
  openApp,
}) => {
  await openApp('/');
  await page.getByRole('button', {name: 'Expand sheet'}).tap();
  const handle = page.getByRole('button', {name: 'Collapse sheet'});
  await handle.tap({trial: true});
  const point = await getCenter(handle);

  await doubleTapPoint(page, point, () =>
    page.getByRole('button', {name: 'Expand sheet'}).waitFor(),
  );

  await expect(page.getByText('All items')).toBeHidden();
});

test('scrolling the On this day cards keeps the Day level', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp();
  const firstCard = page.getByRole('button', {name: /1 year ago/});
  const {y} = await getCenter(firstCard);

  await runWithPausedClock(page, () =>
    touchscreen.swipeBetween({x: 330, y}, {x: 30, y}),
  );

  await expect(firstCard).not.toBeInViewport();
  await expect(page.getByRole('radio', {name: 'Day'})).toBeChecked();
});
