import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {ListRow} from '@/components/common/ListRow';
import {SwitchRow} from '@/components/common/SwitchRow';
import {BIOMETRIC_APPEARANCE} from '@/components/lock/passcode/biometricAppearance';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useStores} from '@/hooks/useStores';

export function BiometricsRow(): ReactNode {
  const {biometricsStore} = useStores();
  const {method, isEnrolled, authenticateOwner} = useStore(biometricsStore);
  const {settings, updateSettings} = useLockSettings();

  if (!method) {
    return (
      <ListRow
        icon={FingerprintPattern}
        label="Unlock with biometrics"
        description="This device has no face or fingerprint sensor"
      />
    );
  }

  const {name, icon} = BIOMETRIC_APPEARANCE[method];
  const label = `Unlock with ${name}`;

  /** iOS asks for permission at the first prompt, which a visitor must not answer. */
  async function updateEnabled(isRequested: boolean): Promise<void> {
    const isBiometricsEnabled =
      isRequested &&
      (await authenticateOwner({
        promptMessage: `Turn on ${name}`,
        cancelLabel: 'Cancel',
      }));
    updateSettings({isBiometricsEnabled});
  }

  if (!isEnrolled) {
    return (
      <ListRow
        icon={icon}
        label={label}
        description={`Set up or allow ${name} in the Settings app`}
      />
    );
  }

  return (
    <SwitchRow
      icon={icon}
      label={label}
      description={
        settings.isBiometricsEnabled
          ? 'Your passcode works too'
          : 'Only your passcode unlocks'
      }
      isOn={settings.isBiometricsEnabled}
      onChange={isOn => void updateEnabled(isOn)}
    />
  );
}
