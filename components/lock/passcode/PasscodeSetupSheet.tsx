import {type ReactNode, useState} from 'react';

import {Sheet} from '@/components/common/Sheet';
import {PasscodeForm} from '@/components/lock/passcode/PasscodeForm';
import {MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH} from '@/domain/lock/passcode';
import {useAsyncAction} from '@/hooks/useAsyncAction';
import {useStores} from '@/hooks/useStores';

type PasscodeSetupSheetProps = {
  isOpen: boolean;
  onSaved?: () => void;
  onCancel: () => void;
};

/** Sets or changes the passcode, which is entered twice. */
export function PasscodeSetupSheet({
  isOpen,
  onSaved,
  onCancel,
}: PasscodeSetupSheetProps): ReactNode {
  const {passcodeStore} = useStores();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const {runAction: savePasscode, isPending} = useAsyncAction(
    async (passcode: string) => {
      await passcodeStore.getState().savePasscode(passcode);
      setFirstEntry(null);
      onSaved?.();
    },
    "Couldn't save the passcode",
  );
  const isConfirming = firstEntry !== null;

  function submitEntry(passcode: string): boolean {
    const isMismatch = isConfirming && passcode !== firstEntry;
    setHasMismatch(isMismatch);
    setFirstEntry(isMismatch ? null : passcode);
    if (passcode === firstEntry) {
      savePasscode(passcode);
    }
    return !isMismatch;
  }

  function cancelSetup(): void {
    setFirstEntry(null);
    setHasMismatch(false);
    onCancel();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={cancelSetup}
      title={isConfirming ? 'Confirm passcode' : 'New passcode'}
      subtitle={
        isConfirming
          ? 'Enter the same digits again'
          : `${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} digits, to end Kiosk or Exhibition`
      }
      hasCloseButton={false}
    >
      <PasscodeForm
        submitLabel={isConfirming ? 'Save' : 'Next'}
        errorMessage={
          hasMismatch ? "Passcodes didn't match. Start again." : null
        }
        isDisabled={isPending}
        onSubmit={submitEntry}
        onCancel={cancelSetup}
      />
    </Sheet>
  );
}
