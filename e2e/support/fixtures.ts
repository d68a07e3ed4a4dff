import {expect, test as baseTest} from '@playwright/test';

import {createTouchscreen} from '@/e2e/support/touchscreen';

export {expect};

/** An asset in the format of the dev entry's `libraryUrl` file. */
export function createLibraryAsset(id, creationDate, overrides = {}) {
  return {
    id,
    uri: '/photos/desert-dune-hike.jpg',
    filename: `${id}.jpg`,
    creationDate,
    modificationDate: creationDate,
    width: 1200,
    height: 800,
    ...overrides,
  };
}

export const test = baseTest.extend({
  /** Every test starts at the same time, whatever the machine's date is. */
  page: async ({page}, provideFixture) => {
    await page.clock.install({time: '2026-06-28T12:00:00Z'});
    await provideFixture(page);
  },

  /** The system's text size, as a project or `test.use` option. */
  fontScale: [1, {option: true}],

  /** Opens `path` with photo access. `library` replaces the seeded data. */
  openApp: async ({page, fontScale}, provideFixture) => {
    await provideFixture(async (path = '/', {library, ...parameters} = {}) => {
      const query = new URLSearchParams({
        permissionStatus: 'granted',
        fontScale,
        ...parameters,
      });
      if (library) {
        await page.route(
          url => url.pathname === '/library.json',
          route => route.fulfill({json: library}),
        );
        query.set('libraryUrl', '/library.json');
      }
      await page.goto(`${path}?${query}`);
    });
  },

  touchscreen: async ({page}, provideFixture) => {
    await provideFixture(await createTouchscreen(page));
  },

  /** Fails every test during which the page logs an error or a warning. */
  consoleProblems: [
    async ({page}, provideFixture) => {
      const messages = [];
      page.on('pageerror', error => messages.push(error.message));
      page.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          messages.push(message.text());
        }
      });
      await provideFixture(messages);
      expect(messages).toEqual([]);
    },
    {auto: true},
  ],
});
