import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {FormScreen} from '@/components/common/FormScreen';
import {Notice} from '@/components/common/Notice';
import {TextField} from '@/components/common/TextField';
import {useFeedbackForm} from '@/hooks/settings/useFeedbackForm';
import {useServices} from '@/hooks/useServices';

export function FeedbackScreen(): ReactNode {
  const {feedbackAddress} = useServices().mailComposer;
  const {
    draft,
    updateDraft,
    hasMessageError,
    hasReplyAddressError,
    hasMailAccount,
    submission,
  } = useFeedbackForm();

  return (
    <FormScreen
      title="Feedback"
      footer={
        <Button
          label="Send feedback"
          size="large"
          isDisabled={!hasMailAccount}
          isPending={submission.isPending}
          onPress={submission.runAction}
        />
      }
    >
      {hasMailAccount ? (
        <Notice
          icon={MessageCircle}
          title="Tell us what you think"
          message="Ideas, questions and problems are all welcome."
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
        style={styles.message}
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
          hasReplyAddressError
            ? 'Enter an address like you@example.com, or leave it empty.'
            : null
        }
      />
      <AppText variant="caption" color="textSecondary">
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
});
