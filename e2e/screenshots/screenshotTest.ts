import {test as appTest} from '@/e2e/support/fixtures';

const ANIMATION_DURATION_MS = 600;

/** The safe-area insets of a device with each viewport width. */
const INSETS_BY_WIDTH = {
  320: {top: 20},
  390: {top: 47, bottom: 34},
  844: {left: 47, right: 47, bottom: 21},
  820: {top: 24, bottom: 20},
  1180: {top: 24, bottom: 20},
};

export const test = appTest.extend({
  /** Writes `screenshots/<width>-<appearance>/<name>.png`. */
  captureScreen: async ({page, viewport}, provideFixture, testInfo) => {
    const client = await page.context().newCDPSession(page);
    await client.send('Emulation.setSafeAreaInsetsOverride', {
      insets: INSETS_BY_WIDTH[viewport.width],
    });

    await provideFixture(async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.waitForFunction(() =>
        Array.from(document.images).every(
          image => image.complete || image.loading === 'lazy',
        ),
      );
      await page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
      });
    });
  },
});
