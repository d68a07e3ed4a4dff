import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import type {MailComposer} from '@/services/mailComposer';

export function createFakeMailComposer(device: FakeDevice): MailComposer {
  const hasMailAccount = device.parameters.mailAccount !== 'none';

  return {
    feedbackAddress: 'feedback@example.com',
    hasMailAccount: async () => {
      await device.beginCall('hasMailAccount');
      return hasMailAccount;
    },
    composeMail: async ({subject, body}) => {
      await device.beginCall('composeMail');
      if (!hasMailAccount) {
        throw new Error('composeMail requires a mail account');
      }
      const choice = await device.showPrompt({
        title: subject,
        message: body,
        choices: ['Send', 'Cancel'],
      });
      if (device.info.platform === 'android') {
        return 'unknown';
      }
      return choice === 'Send' ? 'sent' : 'cancelled';
    },
  };
}
