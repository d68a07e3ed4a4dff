import {defineConfig} from '@playwright/test';

import baseConfig from '@/playwright.config';

const VIEWPORTS = [
  {width: 320, height: 640},
  {width: 390, height: 844},
  {width: 844, height: 390},
  {width: 820, height: 1180},
  {width: 1180, height: 820},
];
const OPTIONS_BY_APPEARANCE = {
  light: {colorScheme: 'light'},
  dark: {colorScheme: 'dark'},
  'large-text': {colorScheme: 'light', fontScale: 2},
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  webServer: baseConfig.webServer && {...baseConfig.webServer, cwd: '../..'},
  projects: VIEWPORTS.flatMap(viewport =>
    Object.entries(OPTIONS_BY_APPEARANCE).map(([appearance, options]) => ({
      name: `${viewport.width}-${appearance}`,
      use: {
        ...options,
        viewport,
        deviceScaleFactor: viewport.width < 500 ? 2 : 1,
      },
    })),
  ),
});
