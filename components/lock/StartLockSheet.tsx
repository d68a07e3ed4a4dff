import {type ReactNode, useState} from 'react';

import {Sheet} from '@/components/common/Sheet';
import {PasscodeSetupSheet} from '@/components/lock/passcode/PasscodeSetupSheet';
import {SINGLE_APP_GUIDES} from '@/components/lock/start/singleAppGuides';
import {SingleAppHelp} from '@/components/lock/start/SingleAppHelp';
import {SourceOptions} from '@/components/lock/start/SourceOptions';
import {StartLockButton} from '@/components/lock/start/StartLockButton';
import {StartLockDetails} from '@/components/lock/start/StartLockDetails';
import type {LockMode} from '@/domain/lock/lockSession';
import {useHasPasscode} from '@/hooks/lock/useHasPasscode';
import {useServices} from '@/hooks/useServices';
import {LOCK_MODE_LABELS} from '@/utils/lockLabels';

type StartLockSheetProps = {
  isOpen: boolean;
  mode: LockMode;
  /** Replaces the configured source, for Start Kiosk on a selection. */
  selectedIds?: ReadonlySet<string>;
  /** Not called on Start, which unmounts all of the owner's screens. */
  onClose: () => void;
};

/** Confirms a lock, after setting a passcode if there is none. */
export function StartLockSheet({
  isOpen,
  mode,
  selectedIds,
  onClose,
}: StartLockSheetProps): ReactNode {
  const {deviceInfo} = useServices();
  const hasPasscode = useHasPasscode();
  const [step, setStep] = useState<'details' | 'source' | 'help'>('details');

  function showDetails(): void {
    setStep('details');
  }

  return (
    <>
      <PasscodeSetupSheet isOpen={isOpen && !hasPasscode} onCancel={onClose} />
      <Sheet
        isOpen={isOpen && hasPasscode && step === 'details'}
        onClose={onClose}
        title={`Start ${LOCK_MODE_LABELS[mode]}`}
        subtitle="Visitors can only swipe and zoom"
        footer={<StartLockButton mode={mode} selectedIds={selectedIds} />}
      >
        <StartLockDetails
          mode={mode}
          selectedIds={selectedIds}
          // A selection is changed in the grid behind the sheet.
          onChangeSource={selectedIds ? onClose : () => setStep('source')}
          onOpenHelp={() => setStep('help')}
        />
      </Sheet>
      <Sheet
        isOpen={isOpen && step === 'source'}
        onClose={showDetails}
        title="On display"
        subtitle="Choose what visitors see"
      >
        <SourceOptions onSelected={showDetails} />
      </Sheet>
      <Sheet
        isOpen={isOpen && step === 'help'}
        onClose={showDetails}
        title={SINGLE_APP_GUIDES[deviceInfo.platform].title}
      >
        <SingleAppHelp />
      </Sheet>
    </>
  );
}
