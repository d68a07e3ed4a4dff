import {expect, test} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

test('dragging the header down closes Info and leaves Preview open', async ({
  page,
  openApp,
  touchscreen,
}) => {
  await openApp('/preview', {assetId: 'a1'});
  await page.getByRole('button', {name: 'Info'}).tap();
  const panel = page.getByRole('region', {name: 'Info'});
  const heading = panel.getByRole('heading');
  await heading.tap({trial: true});
  const start = await getCenter(heading);

  await touchscreen.swipeBetween(start, {...start, y: start.y + 200});

  await expect(panel).toBeHidden();
  await expect(page.getByTestId('page-a1')).toBeInViewport();
});
