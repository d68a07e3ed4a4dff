import {createLibraryAsset} from '@/e2e/support/fixtures';

export const PASSCODE = '2468';
export const WINDOW_CENTER = {x: 195, y: 420};
export const SHOP_SOURCE = {kind: 'album', albumId: 'shop'};

/** A device with a passcode. The album Shop holds a, b and c; z is private. */
export const SHOP_PARAMETERS = {
  passcode: PASSCODE,
  library: {
    assets: [
      createLibraryAsset('z', '2026-06-27T10:00:00Z'),
      createLibraryAsset('a', '2026-06-26T10:00:00Z'),
      createLibraryAsset('b', '2026-06-25T10:00:00Z'),
      createLibraryAsset('c', '2026-06-24T10:00:00Z'),
    ],
    albums: [
      {id: 'shop', title: 'Shop', kind: 'user', assetIds: ['a', 'b', 'c']},
    ],
  },
};

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

/** Stores a settings record for the next page load. */
export async function storeSettings(page, recordName, settings) {
  await page.addInitScript(
    ([key, record]) => localStorage.setItem(key, record),
    [`vitrine.${recordName}`, JSON.stringify({version: 1, state: settings})],
  );
}

export function storeLockSettings(page, settings) {
  return storeSettings(page, 'lockSettings', settings);
}

export async function startLock(page, buttonName) {
  await getButton(page, buttonName).click();
  await getButton(page, 'Start').click();
  await page.getByTestId('locked-screen').waitFor();
}

export function swipeToNextPage(touchscreen) {
  return touchscreen.swipeBetween({x: 340, y: 420}, {x: 50, y: 420});
}

export async function getContentWidth(page, assetId) {
  return (await page.getByTestId(`content-${assetId}`).boundingBox()).width;
}

export async function longPressCorner(page, touchscreen) {
  await touchscreen.startTouch({x: 30, y: 60});
  await page.getByText('Enter passcode').waitFor();
  await touchscreen.endTouch();
}

export async function pressDigits(page, digits) {
  for (const digit of digits) {
    await getButton(page, digit).click();
  }
}

export async function enterPasscode(page, passcode, submitLabel = 'Unlock') {
  await pressDigits(page, passcode);
  await getButton(page, submitLabel).click();
}
