import {createLibraryAsset, expect, test} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

function createLibrary(...creationDates) {
  return {
    assets: creationDates.map((date, index) =>
      createLibraryAsset(`a${index}`, date),
    ),
  };
}

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime('2026-06-28T12:00:00Z');
});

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

test('a press on a page that is still moving in opens nothing', async ({
  page,
  openApp,
}) => {
  await openApp('/', {library: createLibrary('2019-02-03T12:00:00Z')});
  await page.getByRole('radio', {name: 'Year'}).tap();
  const yearCard = page.getByRole('button', {name: /^2019, /});
  await expect(yearCard).toBeInViewport({ratio: 1});
  await yearCard.tap({trial: true});

  await yearCard.evaluate(async element => {
    element.click();
    await Promise.resolve();
    document.querySelector('[aria-label^="February 2019"]').click();
  });

  await expect(page.getByRole('radio', {name: 'Month'})).toBeChecked();
});

test('a mouse drag that starts on a cell swipes and does not open it', async ({
  page,
  openApp,
}) => {
  await openApp();
  const cell = page.getByRole('button', {name: 'June 27, 2026, 3 items'});
  const {x, y} = await getCenter(cell);

  await cell.hover();
  // A delay before the first move would make this press a peek.
  await page.clock.pauseAt('2026-06-28T12:05:00Z');

  await page.mouse.down();
  await page.mouse.move(x - 240, y, {steps: 3});
  await page.clock.resume();
  await page.mouse.up();

  await expect(page.getByRole('button', {name: /^June 2026/})).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('tab', {selected: true})).toHaveText('Calendar');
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

test('scrolling the On this day cards keeps the Day level', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp();
  const firstCard = page.getByRole('button', {name: /1 year ago/});
  const {y} = await getCenter(firstCard);

  await touchscreen.swipeBetween({x: 330, y}, {x: 30, y});

  await expect(firstCard).not.toBeInViewport();
  await expect(page.getByRole('radio', {name: 'Day'})).toBeChecked();
});

for (const {timezoneId, creationDates, expectedLabel} of [
  {
    timezoneId: 'America/Los_Angeles',
    creationDates: ['2023-11-23T23:52:00Z', '2023-11-24T00:09:00Z'],
    expectedLabel: 'November 23, 2023, 2 items',
  },
  {
    timezoneId: 'Europe/London',
    creationDates: ['2025-10-25T23:30:00Z', '2025-10-26T23:30:00Z'],
    expectedLabel: 'October 26, 2025, 2 items',
  },
  {
    timezoneId: 'Asia/Shanghai',
    creationDates: ['2024-12-31T16:30:00Z'],
    expectedLabel: 'January 1, 2025, 1 item',
  },
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test('a cell holds the assets of its local day', async ({
      page,
      openApp,
    }) => {
      await openApp('/', {library: createLibrary(...creationDates)});

      await page.getByRole('button', {name: 'Previous month'}).tap();

      await expect(
        page.getByRole('button', {name: expectedLabel}),
      ).toBeVisible();
    });
  });
}
