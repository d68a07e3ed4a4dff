import {test} from '@/e2e/screenshots/screenshotTest';

test('settings and feedback', async ({page, openApp, captureScreen}) => {
  await openApp('/settings');
  await page.getByRole('button', {name: 'Feedback'}).waitFor();
  await captureScreen('settings');

  await page.getByText('Vitrine has no account').scrollIntoViewIfNeeded();
  await captureScreen('settings-about');

  await page.getByRole('button', {name: 'Feedback'}).tap();
  await captureScreen('feedback');

  await page.getByLabel('Reply address').fill('maria@');
  await page.getByRole('button', {name: 'Send feedback'}).tap();
  await captureScreen('feedback-invalid');

  await page.getByLabel('Message').fill('Thank you for the opening hours.');
  await page.getByLabel('Reply address').fill('maria@example.com');
  await page.getByRole('button', {name: 'Send feedback'}).tap();
  await page.getByRole('button', {name: 'Send', exact: true}).tap();
  await captureScreen('feedback-sent');
});

test('feedback without a mail account', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp('/settings/feedback', {mailAccount: 'none'});
  await page.getByText('Set up mail to send feedback').waitFor();
  await captureScreen('feedback-no-account');
});
