import {expect, test} from '@/e2e/support/fixtures';

test('check 1: with access denied, every tab is empty and offers Open Settings', async ({
  page,
  openApp,
}) => {
  await openApp('/', {permissionStatus: 'denied'});

  for (const name of ['Map', 'Library', 'Albums', 'Settings', 'Calendar']) {
    await page.getByRole('tab', {name}).tap();

    await expect(page.getByRole('heading', {name})).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['Open Settings']);
    await expect(page.locator('img')).toHaveCount(0);
  }
});

test('the answer to the first prompt survives a relaunch', async ({page}) => {
  await page.goto('/');
  await page.getByRole('button', {name: 'Allow access to photos'}).tap();
  await page.getByRole('button', {name: 'Allow Full Access'}).tap();
  await page.getByRole('tab', {name: 'Calendar'}).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', {name: 'Calendar'})).toBeVisible();
});
