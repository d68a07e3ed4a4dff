import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {
  buildFeedbackBody,
  EMPTY_FEEDBACK_DRAFT,
  type FeedbackDraft,
  validateFeedbackDraft,
} from '@/domain/feedback';
import {type AsyncAction, useAsyncAction} from '@/hooks/useAsyncAction';
import {useGoBack} from '@/hooks/useGoBack';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

type FeedbackForm = {
  draft: FeedbackDraft;
  updateDraft: (fields: Partial<FeedbackDraft>) => void;
  hasMessageError: boolean;
  hasReplyAddressError: boolean;
  hasMailAccount: boolean;
  submission: AsyncAction;
};

const PLATFORM_NAMES = {ios: 'iOS', android: 'Android'};

export function useFeedbackForm(): FeedbackForm {
  const {mailComposer, deviceInfo, logger} = useServices();
  const {deviceStore, feedbackDraftStore, toastStore} = useStores();
  const {values: draft, updateValues: updateDraft} =
    useStore(feedbackDraftStore);
  const isForeground = useStore(deviceStore, state => state.isForeground);
  const goBack = useGoBack('/settings');
  const [hasMailAccount, setHasMailAccount] = useState(true);
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const {isMessageValid, isReplyAddressValid} = validateFeedbackDraft(draft);

  // The user sets up an account in another app, then returns.
  useEffect(() => {
    if (isForeground) {
      mailComposer
        .hasMailAccount()
        .then(setHasMailAccount)
        .catch((error: unknown) =>
          logger.logError('Failed to check for a mail account', error),
        );
    }
  }, [isForeground, mailComposer, logger]);

  async function submitDraft(): Promise<void> {
    const isValid = isMessageValid && isReplyAddressValid;
    setShouldShowErrors(!isValid);
    if (!isValid) {
      return;
    }
    const result = await mailComposer.composeMail({
      subject: 'Vitrine feedback',
      body: buildFeedbackBody(
        draft,
        `Vitrine ${deviceInfo.appVersion} on ${PLATFORM_NAMES[deviceInfo.platform]}`,
      ),
    });
    if (result === 'sent') {
      updateDraft(EMPTY_FEEDBACK_DRAFT);
      toastStore
        .getState()
        .showToast('Thank you. Your mail app has the message.');
      goBack();
    }
  }

  return {
    draft,
    updateDraft,
    hasMessageError: shouldShowErrors && !isMessageValid,
    hasReplyAddressError: shouldShowErrors && !isReplyAddressValid,
    hasMailAccount,
    submission: useAsyncAction(submitDraft, "Couldn't open your mail app"),
  };
}
