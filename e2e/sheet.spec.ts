import {doubleTapPoint} from '@/e2e/support/clock';
import {expect, test} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

async function openMap(page, openApp) {
  await openApp('/map', {networkState: 'offline'});
  const button = page.getByRole('button', {name: 'All years'});
  return {
    button,
    buttonCenter: await getCenter(button),
    sheet: page.getByRole('dialog', {name: 'Year'}),
  };
}

test('a double tap on the button of a sheet leaves it open', async ({
  page,
  openApp,
}) => {
  const {buttonCenter, sheet} = await openMap(page, openApp);

  await doubleTapPoint(page, buttonCenter, () => sheet.waitFor());

  await expect(sheet).toBeInViewport({ratio: 1});
});

test('a double tap on the backdrop does not reach the button below', async ({
  page,
  openApp,
}) => {
  const {button, buttonCenter, sheet} = await openMap(page, openApp);
  await button.tap();
  await sheet.tap({trial: true});

  await doubleTapPoint(page, buttonCenter, () =>
    sheet.waitFor({state: 'hidden'}),
  );

  await expect(sheet).toBeHidden();
});
