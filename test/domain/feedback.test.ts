import {buildFeedbackBody, validateFeedbackDraft} from '@/domain/feedback';

describe('validateFeedbackDraft', () => {
  it.each([
    '',
    ' maria@example.com ',
    "o'neil+shop@mail.example.co.uk",
    'jörg@münchen.example',
  ])('accepts replyAddress=%p', replyAddress => {
    expect(
      validateFeedbackDraft({message: 'Hello', replyAddress})
        .isReplyAddressValid,
    ).toBe(true);
  });

  it.each([
    'maria',
    'maria@',
    'maria@example',
    'maria@example..com',
    'a b@example.com',
  ])('rejects replyAddress=%p', replyAddress => {
    expect(
      validateFeedbackDraft({message: 'Hello', replyAddress})
        .isReplyAddressValid,
    ).toBe(false);
  });

  it('rejects a blank message', () => {
    expect(
      validateFeedbackDraft({message: ' \n', replyAddress: ''}).isMessageValid,
    ).toBe(false);
  });
});

describe('buildFeedbackBody', () => {
  it('omits the reply line without an address', () => {
    expect(
      buildFeedbackBody({message: 'Hello', replyAddress: ' '}, 'Vitrine 1.0.0'),
    ).toBe('Hello\n\nVitrine 1.0.0');
  });
});
