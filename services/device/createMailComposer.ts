import {
  composeAsync,
  isAvailableAsync,
  MailComposerStatus,
} from 'expo-mail-composer';
import {Platform} from 'react-native';

import type {MailComposer} from '@/services/mailComposer';

export function createMailComposer(): MailComposer {
  const feedbackAddress = process.env.EXPO_PUBLIC_FEEDBACK_EMAIL || null;

  return {
    feedbackAddress,
    hasMailAccount: isAvailableAsync,
    composeMail: async message => {
      const {status} = await composeAsync({
        ...message,
        recipients: feedbackAddress ? [feedbackAddress] : [],
        isHtml: false,
      });
      // Android reports `sent` whatever the user did.
      return Platform.OS === 'android' ||
        status === MailComposerStatus.UNDETERMINED
        ? 'unknown'
        : status;
    },
  };
}
