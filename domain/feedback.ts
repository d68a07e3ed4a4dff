import {z} from 'zod';

export type FeedbackDraft = {message: string; replyAddress: string};

export const EMPTY_FEEDBACK_DRAFT: FeedbackDraft = {
  message: '',
  replyAddress: '',
};

/** Zod's default pattern rejects internationalized addresses. */
const addressSchema = z.email({pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/});

export function validateFeedbackDraft(draft: FeedbackDraft): {
  isMessageValid: boolean;
  isReplyAddressValid: boolean;
} {
  const replyAddress = draft.replyAddress.trim();
  return {
    isMessageValid: draft.message.trim() !== '',
    isReplyAddressValid:
      replyAddress === '' || addressSchema.safeParse(replyAddress).success,
  };
}

/** The system composer has no reply-to field, so the address goes in the body. */
export function buildFeedbackBody(
  draft: FeedbackDraft,
  appDescription: string,
): string {
  const replyAddress = draft.replyAddress.trim();
  const replyLine = replyAddress === '' ? '' : `Reply to: ${replyAddress}\n`;
  return `${draft.message.trim()}\n\n${replyLine}${appDescription}`;
}
