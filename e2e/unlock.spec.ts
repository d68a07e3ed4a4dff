import {doubleTapPoint, pauseClock} from '@/e2e/support/clock';
import {expect, test} from '@/e2e/support/fixtures';
import {
  enterPasscode,
  getButton,
  longPressCorner,
  PASSCODE,
  pressDigits,
  SHOP_PARAMETERS,
  startLock,
  WINDOW_CENTER,
} from '@/e2e/support/lock';
import {getCenter} from '@/e2e/support/touchscreen';

test('check 10: Kiosk hides Settings and Edit until a corner long-press and the passcode', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/settings', {library: SHOP_PARAMETERS.library});
  await getButton(page, 'Set passcode').tap();
  await enterPasscode(page, PASSCODE, 'Next');
  await enterPasscode(page, PASSCODE, 'Save');

  await startLock(page, 'Start Kiosk');
  await page.touchscreen.tap(WINDOW_CENTER.x, WINDOW_CENTER.y);

  await expect(page.getByText(/Settings|Edit/)).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveAccessibleName('Unlock display');

  await longPressCorner(page, touchscreen);
  await enterPasscode(page, PASSCODE);

  await expect(getButton(page, 'Change passcode')).toBeVisible();
});

test.describe('with a mouse', () => {
  test.use({hasTouch: false, isMobile: false});

  test('check 10: a corner long-press and the passcode end Kiosk', async ({
    page,
    openApp,
  }) => {
    await openApp('/settings', SHOP_PARAMETERS);
    await startLock(page, 'Start Kiosk');
    await expect(page.getByRole('tab')).toHaveCount(0);

    await page.mouse.move(370, 824);
    await page.mouse.down();
    await page.getByText('Enter passcode').waitFor();
    await page.mouse.up();
    await enterPasscode(page, PASSCODE);

    await expect(getButton(page, 'Change passcode')).toBeVisible();
  });
});

test.describe('a corner press', () => {
  test.beforeEach(async ({page, openApp, touchscreen}) => {
    await openApp('/settings', SHOP_PARAMETERS);
    await startLock(page, 'Start Kiosk');
    await pauseClock(page);
    await touchscreen.startTouch({x: 20, y: 20});
  });

  test('shorter than 3 s opens nothing', async ({page, touchscreen}) => {
    await page.clock.runFor(2_900);
    await touchscreen.endTouch();
    await page.clock.runFor(1_000);

    await expect(page.getByText('Enter passcode')).toHaveCount(0);
  });

  test('that drifts by 25 points opens the unlock sheet', async ({
    page,
    touchscreen,
  }) => {
    await touchscreen.moveTouch({x: 45, y: 20});
    await page.clock.runFor(3_500);

    await expect(page.getByText('Enter passcode')).toBeVisible();
  });
});

test('a double tap on Unlock does not press the tab below it', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/settings', SHOP_PARAMETERS);
  await startLock(page, 'Start Kiosk');
  await longPressCorner(page, touchscreen);
  await pressDigits(page, PASSCODE);
  const buttonCenter = await getCenter(getButton(page, 'Unlock'));

  await doubleTapPoint(page, buttonCenter, () =>
    getButton(page, 'Change passcode').waitFor(),
  );

  await expect(page.getByRole('tab', {selected: true})).toHaveText('Settings');
});

test('a restart ends the lock', async ({page, openApp}) => {
  await openApp('/settings', SHOP_PARAMETERS);
  await startLock(page, 'Start Kiosk');

  await page.reload();

  await expect(page.getByRole('tab', {name: 'Settings'})).toBeVisible();
});
