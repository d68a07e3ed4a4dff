import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactNode} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {FormScreen} from '@/components/common/FormScreen';
import {Notice} from '@/components/common/Notice';
import {TextField} from '@/components/common/TextField';
import {useFeedbackForm} from '@/hooks/settings/useFeedbackForm';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useServices} from '@/hooks/useServices';
import {useWindowLayout} from '@/hooks/useWindowLayout';

export function FeedbackScreen(): ReactNode {
  const {feedbackAddress} = useServices().mailComposer;
  const {isShort, isWide} = useWindowLayout();
  const hasLargeText = useHasLargeText();
  // In landscape or with large text, a footer above the keyboard would leave no
  // height for a field.
  const hasFooter = !isWide && !hasLargeText;
  const {
    draft,
    updateDraft,
    hasMessageError,
    hasReplyAddressError,
    hasMailAccount,
    submission,
  } = useFeedbackForm();

  function submitForm(): void {
    // The keyboard could cover a field's error.
    Keyboard.dismiss();
    submission.runAction();
  }

  const submitButton = (
    <Button
      label="Send feedback"
      size="large"
      isDisabled={!hasMailAccount}
      isPending={submission.isPending}
      onPress={submitForm}
    />
  );

  return (
    <FormScreen title="Feedback" footer={hasFooter && submitButton}>
      {hasMailAccount ? (
        <Notice
          icon={MessageCircle}
          title="Tell us what you think"
          message="Ideas and problems are welcome."
        />
      ) : (
        <Notice
          icon={MailWarning}
          title="Set up mail to send feedback"
          message="Add an account in your mail app, then come back. Your draft is kept."
        />
      )}
      <TextField
        label="Message"
        placeholder="What would make Vitrine better?"
        multiline
        value={draft.message}
        onChangeText={message => updateDraft({message})}
        errorMessage={hasMessageError ? 'Write a message first.' : null}
        style={[styles.message, isShort && styles.shortMessage]}
      />
      <TextField
        label="Reply address (optional)"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.replyAddress}
        onChangeText={replyAddress => updateDraft({replyAddress})}
        errorMessage={
          hasReplyAddressError ? 'Enter an address like you@example.com.' : null
        }
      />
      {!hasFooter && submitButton}
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {feedbackAddress
          ? `Your mail app opens with a message to ${feedbackAddress}.`
          : 'Your mail app opens, where you choose the recipient.'}{' '}
        It includes the app version and no photos.
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  message: {height: 160, textAlignVertical: 'top'},
  shortMessage: {height: 88},
  footnote: {paddingHorizontal: 2},
});
