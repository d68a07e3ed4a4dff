import {test} from '@/e2e/screenshots/screenshotTest';
import {runWithPausedClock} from '@/e2e/support/clock';
import {getCenter} from '@/e2e/support/touchscreen';

for (const [name, cellLabel] of [
  ['peek-day', 'June 26, 2026, 6 items'],
  ['peek-photo', 'June 13, 2026, 1 item'],
]) {
  test(name, async ({page, openApp, touchscreen, captureScreen}) => {
    await openApp();
    const cell = page.getByRole('button', {name: cellLabel});
    await cell.scrollIntoViewIfNeeded();
    await runWithPausedClock(page, async () => {
      await touchscreen.startTouch(await getCenter(cell));
      await page.clock.runFor(400);
      await page.getByTestId('peek').waitFor();
      await page.clock.runFor(800);
      await captureScreen(name);
    });
  });
}
