import type {Biometrics} from '@/services/biometrics';
import type {SecureRandom} from '@/services/secureRandom';
import type {SecureStorage} from '@/services/secureStorage';
import type {SystemBars} from '@/services/systemBars';

export type LockServices = {
  biometrics: Biometrics;
  secureRandom: SecureRandom;
  secureStorage: SecureStorage;
  systemBars: SystemBars;
};
