import {type ReactNode, useState} from 'react';

import {Sheet} from '@/components/common/Sheet';
import {PasscodeForm} from '@/components/lock/passcode/PasscodeForm';
import {MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH} from '@/domain/lock/passcode';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useServices} from '@/hooks/useServices';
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
  const {logger} = useServices();
  const {passcodeStore} = useStores();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const isConfirming = firstEntry !== null;
  useAnnouncement(errorMessage);

  async function savePasscode(passcode: string): Promise<void> {
    setIsSaving(true);
    try {
      await passcodeStore.getState().savePasscode(passcode);
      if (onSaved) {
        onSaved();
      }
    } catch (error) {
      logger.logError('Failed to store the passcode hash', error);
      setErrorMessage("Couldn't save the passcode");
    }
    setFirstEntry(null);
    setIsSaving(false);
  }

  function submitEntry(passcode: string): boolean {
    if (!isConfirming) {
      setFirstEntry(passcode);
      setErrorMessage(null);
      return true;
    }
    if (passcode !== firstEntry) {
      setFirstEntry(null);
      setErrorMessage("Passcodes didn't match. Start again.");
      return false;
    }
    void savePasscode(passcode);
    return true;
  }

  function cancelSetup(): void {
    setFirstEntry(null);
    setErrorMessage(null);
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
        errorMessage={errorMessage}
        isDisabled={isSaving}
        onSubmit={submitEntry}
        onCancel={cancelSetup}
      />
    </Sheet>
  );
}
