import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {SwitchRow} from '@/components/common/SwitchRow';
import {BIOMETRIC_APPEARANCE} from '@/components/lock/passcode/biometricAppearance';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useStores} from '@/hooks/useStores';

const NO_SENSOR_APPEARANCE = {name: 'biometrics', icon: FingerprintPattern};

export function BiometricsRow(): ReactNode {
  const {biometricsStore} = useStores();
  const {method, isEnrolled} = useStore(biometricsStore);
  const {settings, updateSettings} = useLockSettings();
  const {name, icon} = method
    ? BIOMETRIC_APPEARANCE[method]
    : NO_SENSOR_APPEARANCE;
  const isOn = isEnrolled && settings.isBiometricsEnabled;

  function getDescription(): string {
    if (!method) {
      return 'This device has no face or fingerprint sensor';
    }
    if (!isEnrolled) {
      return `Set up or allow ${name} in the Settings app first`;
    }
    return isOn ? 'Your passcode works too' : 'Only your passcode unlocks';
  }

  return (
    <SwitchRow
      icon={icon}
      label={`Unlock with ${name}`}
      description={getDescription()}
      isOn={isOn}
      isDisabled={!method || !isEnrolled}
      onChange={isBiometricsEnabled => updateSettings({isBiometricsEnabled})}
    />
  );
}
