import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {Keypad, type KeypadKey} from '@/components/lock/passcode/Keypad';
import {PasscodeDots} from '@/components/lock/passcode/PasscodeDots';
import {SPACING, TYPOGRAPHY} from '@/constants/theme';
import {isValidPasscode, MAX_PASSCODE_LENGTH} from '@/domain/lock/passcode';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useServices} from '@/hooks/useServices';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type PasscodeFormProps = {
  submitLabel: string;
  errorMessage: string | null;
  isDisabled?: boolean;
  accessoryKey?: KeypadKey;
  onChange?: () => void;
  /** Returns whether the passcode was accepted. */
  onSubmit: (passcode: string) => boolean;
  onCancel: () => void;
};

export function PasscodeForm({
  submitLabel,
  errorMessage,
  isDisabled = false,
  accessoryKey,
  onChange,
  onSubmit,
  onCancel,
}: PasscodeFormProps): ReactNode {
  const {haptics} = useServices();
  const {isShort, width, height} = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const hasTwoColumns = isShort && width > height;
  const hasButtonRow = !hasTwoColumns || !hasLargeText;
  const [passcode, setPasscode] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);

  function appendDigit(digit: string): void {
    setPasscode(digits => (digits + digit).slice(0, MAX_PASSCODE_LENGTH));
    onChange?.();
  }

  function deleteDigit(): void {
    setPasscode(digits => digits.slice(0, -1));
    onChange?.();
  }

  function submitPasscode(): void {
    setPasscode('');
    const isAccepted = onSubmit(passcode);
    haptics.playHaptic(isAccepted ? 'success' : 'error');
    if (!isAccepted) {
      setRejectionCount(rejectionCount + 1);
    }
  }

  const status = (
    <View style={styles.status}>
      <PasscodeDots
        digitCount={passcode.length}
        rejectionCount={rejectionCount}
      />
      <AppText
        variant="captionStrong"
        color="destructive"
        isCentered
        style={styles.errorMessage}
      >
        {errorMessage}
      </AppText>
    </View>
  );
  const keypad = (
    <Keypad
      accessoryKey={accessoryKey}
      isDisabled={isDisabled}
      onDigit={appendDigit}
      onDelete={deleteDigit}
    />
  );
  const buttons = (
    <View style={[styles.buttons, hasButtonRow && styles.buttonRow]}>
      <Button
        label="Cancel"
        variant="card"
        onPress={onCancel}
        style={hasButtonRow && styles.rowButton}
      />
      <Button
        label={submitLabel}
        isDisabled={isDisabled || !isValidPasscode(passcode)}
        onPress={submitPasscode}
        style={hasButtonRow && styles.rowButton}
      />
    </View>
  );

  if (hasTwoColumns) {
    return (
      <View style={styles.columns}>
        {keypad}
        <View style={styles.sideColumn}>
          {status}
          {buttons}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.column}>
      {status}
      {keypad}
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACING.md},
  columns: {flexDirection: 'row', gap: SPACING.xl},
  sideColumn: {flex: 1, justifyContent: 'center', gap: SPACING.xs},
  status: {gap: SPACING.md, paddingTop: SPACING.xs},
  errorMessage: {
    minHeight: TYPOGRAPHY.captionStrong.lineHeight,
    fontVariant: ['tabular-nums'],
  },
  buttons: {
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 300,
    marginTop: SPACING.sm,
  },
  buttonRow: {flexDirection: 'row'},
  rowButton: {flex: 1},
});
