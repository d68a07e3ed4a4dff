export type MailMessage = {subject: string; body: string};

export type MailComposer = {
  /** Null if the build has no `EXPO_PUBLIC_FEEDBACK_EMAIL`. */
  feedbackAddress: string | null;
  hasMailAccount: () => Promise<boolean>;
  /**
   * Opens the system composer, addressed to `feedbackAddress`. Android does not
   * report what the user did there, so it resolves to `unknown`.
   */
  composeMail: (
    message: MailMessage,
  ) => Promise<'sent' | 'saved' | 'cancelled' | 'unknown'>;
};
