import {defineConfig} from '@playwright/test';

import {findChromium} from '@/scripts/findChromium';

const EXPORT_URL = 'http://127.0.0.1:4173';
/** Set to test a running `npm run dev` instead of `dev/dist`. */
const devServerUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Touches arrive in real time, so a stalled machine turns a swipe into a
  // long-press. The report lists a test that passes on retry as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: devServerUrl ?? EXPORT_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Phones do not hint glyphs; hinting makes text wider.
        '--font-render-hinting=none',
        // Each page would start another renderer for the address bar.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
      ],
    },
  },
  webServer: devServerUrl
    ? undefined
    : {
        command:
          'serve dev/dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:4173',
        url: EXPORT_URL,
        env: {NO_UPDATE_CHECK: '1'},
      },
});
