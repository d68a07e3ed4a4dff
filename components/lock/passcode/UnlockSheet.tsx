import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {Sheet} from '@/components/common/Sheet';
import {BIOMETRIC_APPEARANCE} from '@/components/lock/passcode/biometricAppearance';
import {PasscodeForm} from '@/components/lock/passcode/PasscodeForm';
import {
  getRemainingLockoutSec,
  MAX_FAILED_ATTEMPT_COUNT,
} from '@/domain/lock/lockSession';
import {useUnlockBiometricMethod} from '@/hooks/lock/useUnlockBiometricMethod';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {LOCK_MODE_LABELS} from '@/utils/lockLabels';
import {formatCount} from '@/utils/numberFormat';

function formatRejection(failedAttempts: number, locale: string): string {
  const remainingAttemptCount = MAX_FAILED_ATTEMPT_COUNT - failedAttempts;
  return remainingAttemptCount === 0
    ? 'Too many attempts.'
    : `Wrong passcode. ${formatCount(remainingAttemptCount, 'attempt', locale)} left.`;
}

function UnlockForm(): ReactNode {
  const {lockSessionStore} = useStores();
  const {
    session,
    timeMs,
    recordTouch,
    submitPasscode,
    submitBiometrics,
    cancelUnlock,
  } = useStore(lockSessionStore);
  const biometricMethod = useUnlockBiometricMethod();
  const locale = useLocale();
  const remainingLockoutSec = getRemainingLockoutSec(session, timeMs);
  const isLockedOut = remainingLockoutSec > 0;
  const rejectionMessage =
    session.failedAttempts === 0
      ? null
      : formatRejection(session.failedAttempts, locale);
  const biometricKey = biometricMethod && {
    label: `Unlock with ${BIOMETRIC_APPEARANCE[biometricMethod].name}`,
    icon: BIOMETRIC_APPEARANCE[biometricMethod].icon,
    onPress: () => void submitBiometrics(),
  };
  // The countdown is left out: it would interrupt speech every second.
  useAnnouncement(rejectionMessage);

  return (
    <PasscodeForm
      submitLabel="Unlock"
      errorMessage={
        isLockedOut
          ? `${rejectionMessage} Try again in ${remainingLockoutSec}\u00a0s.`
          : rejectionMessage
      }
      isDisabled={isLockedOut}
      accessoryKey={biometricKey ?? undefined}
      // TalkBack sends no touch, so the sheet would time out during entry.
      onChange={recordTouch}
      onSubmit={submitPasscode}
      onCancel={cancelUnlock}
    />
  );
}

export function UnlockSheet(): ReactNode {
  const {lockSessionStore} = useStores();
  const mode = useStore(lockSessionStore, ({session}) => session.mode);
  const isOpen = useStore(
    lockSessionStore,
    ({session}) => session.isUnlockRequested,
  );

  if (mode === 'off') {
    return null;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={lockSessionStore.getState().cancelUnlock}
      title="Enter passcode"
      subtitle={`to end ${LOCK_MODE_LABELS[mode]}`}
      hasCloseButton={false}
    >
      <UnlockForm />
    </Sheet>
  );
}
