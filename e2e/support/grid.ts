import {createLibraryAsset} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

const DAY_HEADER_HEIGHT = 44;

export function createDayAssets(idPrefix, creationDate, assetCount) {
  return Array.from({length: assetCount}, (_, index) =>
    createLibraryAsset(`${idPrefix}${index}`, creationDate),
  );
}

export function getGrid(page) {
  return page.getByTestId('asset-grid').filter({visible: true});
}

/** The mounted thumbnails. Recycling changes their order once the list scrolls. */
export function getThumbnails(page) {
  return getGrid(page).getByTestId(/^thumbnail-/);
}

export function getDateIndex(page) {
  return page.getByRole('slider', {name: 'Date index'});
}

export async function tapButton(page, name) {
  await page.getByRole('button', {name, exact: true}).tap();
}

/** Sets the view preferences that the next launch restores. */
export async function storeViewPrefs(page, state) {
  await page.addInitScript(
    json => localStorage.setItem('vitrine.viewPrefs', json),
    JSON.stringify({state, version: 1}),
  );
}

/** The thumbnails in view below the sticky header, in reading order. */
export function listVisibleThumbnails(page) {
  return getGrid(page).evaluate((grid, headerHeight) => {
    const bounds = grid.getBoundingClientRect();
    return Array.from(grid.querySelectorAll('[data-testid^="thumbnail-"]'))
      .map(element => ({
        ...element.getBoundingClientRect().toJSON(),
        assetId: element.dataset.testid.replace('thumbnail-', ''),
        label: element.ariaLabel,
      }))
      .filter(
        ({top, bottom}) =>
          bottom > bounds.top + headerHeight && top < bounds.bottom,
      )
      .sort((first, second) => first.y - second.y || first.x - second.x);
  }, DAY_HEADER_HEIGHT);
}

export async function listFirstRowIds(page) {
  const thumbnails = await listVisibleThumbnails(page);
  return thumbnails
    .filter(thumbnail => thumbnail.y === thumbnails[0].y)
    .map(thumbnail => thumbnail.assetId);
}

/** Reads the layout width, which the transform of a pinch does not change. */
export function getColumnCount(page) {
  return getGrid(page).evaluate(grid => {
    const thumbnail = grid.querySelector('[data-testid^="thumbnail-"]');
    return Math.round(grid.offsetWidth / (thumbnail.offsetWidth + 2));
  });
}

/** Resolves to whether the list moved, once it has rendered the new rows. */
export function scrollGridBy(page, distance) {
  return getGrid(page).evaluate(async (grid, scrollDistance) => {
    const previousOffset = grid.scrollTop;
    grid.scrollTop += scrollDistance;
    if (grid.scrollTop === previousOffset) {
      return false;
    }
    // The test clock's frames are timers, so they can precede the scroll event.
    await new Promise(resolve =>
      grid.addEventListener('scroll', resolve, {once: true}),
    );
    await new Promise(requestAnimationFrame);
    // A background task runs after React's pending renders.
    await window.scheduler.postTask(() => {}, {priority: 'background'});
    return true;
  }, distance);
}

/** Scrolls to the end and returns every thumbnail on the way, in order. */
export async function collectAllThumbnails(page) {
  const thumbnailsById = new Map();
  do {
    for (const thumbnail of await listVisibleThumbnails(page)) {
      thumbnailsById.set(thumbnail.assetId, thumbnail);
    }
  } while (await scrollGridBy(page, 300));
  return Array.from(thumbnailsById.values());
}

/** Drags over the year, month and day of `timeMs` and returns the day's title. */
export async function dragIndexToDay(page, touchscreen, timeMs) {
  const labels = await page.evaluate(time => {
    const formatDate = options =>
      new Date(time).toLocaleDateString('en-US', options);
    return {
      year: `’${formatDate({year: '2-digit'})}`,
      month: formatDate({month: 'short'}),
      day: formatDate({day: 'numeric'}),
      title: formatDate({dateStyle: 'long'}),
    };
  }, timeMs);

  let point = await getCenter(getDateIndex(page).getByText(labels.year));
  await touchscreen.startTouch({x: point.x, y: point.y - 10});
  await touchscreen.moveTouch(point);
  for (const level of ['month', 'day']) {
    const labelCenter = await getCenter(
      page
        .getByTestId(`date-index-${level}`)
        .getByText(labels[level], {exact: true}),
    );
    await touchscreen.moveTouch({x: labelCenter.x, y: point.y});
    await touchscreen.moveTouch(labelCenter);
    point = labelCenter;
  }
  await touchscreen.endTouch();
  return labels.title;
}

/** The distance from the top of the list to a day's header row; null if unmounted. */
export function getHeaderOffset(page, title) {
  return getGrid(page).evaluate((grid, headerTitle) => {
    const heading = Array.from(grid.querySelectorAll('[role=heading]')).find(
      element => element.textContent === headerTitle,
    );
    if (!heading) {
      return null;
    }
    const {top} = heading.parentElement.getBoundingClientRect();
    return top - grid.getBoundingClientRect().top;
  }, title);
}
