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
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {LOCK_MODE_LABELS} from '@/utils/lockLabels';
import {formatCount} from '@/utils/numberFormat';

function formatUnlockError(
  failedAttempts: number,
  remainingLockoutSec: number,
  locale: string,
): string | null {
  if (remainingLockoutSec > 0) {
    return `Too many attempts. Try again in ${remainingLockoutSec} s.`;
  }
  if (failedAttempts === 0) {
    return null;
  }
  const remainingAttemptCount = MAX_FAILED_ATTEMPT_COUNT - failedAttempts;
  return `Wrong passcode. ${formatCount(remainingAttemptCount, 'attempt', locale)} left.`;
}

function UnlockForm(): ReactNode {
  const {lockSessionStore} = useStores();
  const {session, timeMs, submitPasscode, submitBiometrics, cancelUnlock} =
    useStore(lockSessionStore);
  const biometricMethod = useUnlockBiometricMethod();
  const locale = useLocale();
  const remainingLockoutSec = getRemainingLockoutSec(session, timeMs);
  const biometricKey = biometricMethod && {
    label: `Unlock with ${BIOMETRIC_APPEARANCE[biometricMethod].name}`,
    icon: BIOMETRIC_APPEARANCE[biometricMethod].icon,
    onPress: () => void submitBiometrics(),
  };

  return (
    <PasscodeForm
      submitLabel="Unlock"
      errorMessage={formatUnlockError(
        session.failedAttempts,
        remainingLockoutSec,
        locale,
      )}
      isDisabled={remainingLockoutSec > 0}
      accessoryKey={biometricKey ?? undefined}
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
