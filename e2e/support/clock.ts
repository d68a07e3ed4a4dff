const MAX_COMMAND_LATENCY_MS = 60_000;

/**
 * Runs `action` while the page's timers advance only by `page.clock.runFor`, so
 * that its result does not depend on the speed of the machine. Pending timers
 * fire first.
 */
export async function runWithPausedClock(page, action) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + MAX_COMMAND_LATENCY_MS);
  await action();
  await page.clock.resume();
}
