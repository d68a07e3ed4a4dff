const ANIMATION_DURATION_MS = 300;

/** Pauses the installed clock, so that a slow machine cannot separate the taps. */
export async function doubleTapPoint(page, {x, y}, waitForFirstTap) {
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x, y);
  await waitForFirstTap();
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(ANIMATION_DURATION_MS);
  await page.clock.resume();
}
