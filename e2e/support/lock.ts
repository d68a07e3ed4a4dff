export const PASSCODE = '2468';

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

/** Stores lock settings for the next page load. */
export async function storeLockSettings(page, settings) {
  await page.addInitScript(
    record => localStorage.setItem('vitrine.lockSettings', record),
    JSON.stringify({version: 1, state: settings}),
  );
}

export async function startLock(page, buttonName) {
  await getButton(page, buttonName).click();
  await getButton(page, 'Start').click();
  await page.getByTestId('locked-screen').waitFor();
}

export async function holdCorner(page, touchscreen) {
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
