const MAX_COMMAND_LATENCY_MS = 15_000;
const ANIMATION_DURATION_MS = 300;

/**
 * From here on the page's timers advance only by `page.clock.runFor`, so that no
 * result depends on the speed of the machine. Timers due within 15 s fire first.
 */
export async function pauseClock(page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + MAX_COMMAND_LATENCY_MS);
}

export async function runWithPausedClock(page, action) {
  await pauseClock(page);
  await action();
  await page.clock.resume();
}

export function doubleTapPoint(page, {x, y}, waitForFirstTap) {
  return runWithPausedClock(page, async () => {
    await page.touchscreen.tap(x, y);
    await waitForFirstTap();
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(ANIMATION_DURATION_MS);
  });
}
