import type {LucideIcon} from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type {BiometricMethod} from '@/services/biometrics';

/** Each `name` completes "Unlock with …". */
export const BIOMETRIC_APPEARANCE: Record<
  BiometricMethod,
  {name: string; icon: LucideIcon}
> = {
  faceId: {name: 'Face ID', icon: ScanFace},
  touchId: {name: 'Touch ID', icon: FingerprintPattern},
  fingerprint: {name: 'fingerprint', icon: FingerprintPattern},
  face: {name: 'face recognition', icon: ScanFace},
  iris: {name: 'iris recognition', icon: ScanEye},
};
