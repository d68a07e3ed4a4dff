import {fireEvent, screen} from 'expo-router/testing-library';

import {advanceTime, pressButton, renderApp} from '@/test/support/renderApp';

const URL = '/settings/feedback';

async function submitFeedback(message, replyAddress = '') {
  await fireEvent.changeText(screen.getByLabelText('Message'), message);
  await fireEvent.changeText(
    screen.getByLabelText('Reply address (optional)'),
    replyAddress,
  );
  await pressButton('Send feedback');
  await advanceTime(0);
}

describe('Feedback', () => {
  it('opens the composer with the message and the reply address', async () => {
    const {device} = await renderApp({url: URL});

    await submitFeedback('50% & <b>more</b>?', 'maria@example.com');

    expect(device.showPrompt.mock.lastCall[0].message).toBe(
      '50% & <b>more</b>?\n\nReply to: maria@example.com\nVitrine 1.0.0 on iOS',
    );
  });

  it.each([
    [' ', '', 'Write a message first.'],
    ['Hello', 'maria@', 'Enter an address like you@example.com.'],
  ])(
    'refuses message=%p with replyAddress=%p',
    async (message, replyAddress, expectedError) => {
      const {device} = await renderApp({url: URL});

      await submitFeedback(message, replyAddress);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      expect(device.showPrompt).not.toHaveBeenCalled();
    },
  );

  it('keeps the draft when the composer is cancelled', async () => {
    const {device} = await renderApp({url: URL});
    device.showPrompt.mockResolvedValue('Cancel');

    await submitFeedback('Hello');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  it('keeps the draft on Android, which reports no result', async () => {
    await renderApp({url: URL, platform: 'android'});

    await submitFeedback('Hello');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  it('returns to Settings once the mail app has accepted the message', async () => {
    const {app} = await renderApp({url: URL});

    await submitFeedback('Hello');

    expect(app.getPathname()).toBe('/settings');
  });

  it('clears the draft once the mail app has accepted it', async () => {
    await renderApp({url: URL});
    await submitFeedback('Hello');

    await pressButton('Feedback');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('explains a missing mail account', async () => {
    await renderApp({url: URL, parameters: {mailAccount: 'none'}});

    expect(
      await screen.findByText('Set up mail to send feedback'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send feedback'})).toBeDisabled();
  });
});
