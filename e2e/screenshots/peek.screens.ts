import {test} from '@/e2e/screenshots/screenshotTest';
import {getCenter} from '@/e2e/support/touchscreen';

for (const [name, cellLabel] of [
  ['peek-day', 'June 26, 2026, 6 items'],
  ['peek-photo', 'June 13, 2026, 1 item'],
]) {
  test(name, async ({page, openApp, touchscreen, captureScreen}) => {
    await page.clock.setSystemTime('2026-06-28T12:00:00Z');
    await openApp();
    await touchscreen.startTouch(
      await getCenter(page.getByRole('button', {name: cellLabel})),
    );
    await page.getByTestId('peek').waitFor();
    await captureScreen(name);
  });
}
