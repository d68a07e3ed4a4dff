import {z} from 'zod';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import type {Biometrics} from '@/services/biometrics';

const parametersSchema = z.object({
  biometricMethod: z
    .enum(['faceId', 'touchId', 'fingerprint', 'face', 'iris', 'none'])
    .optional(),
  biometricStatus: z.enum(['enrolled', 'notEnrolled']).default('enrolled'),
});

export function createFakeBiometrics(device: FakeDevice): Biometrics {
  const defaultMethod =
    device.info.platform === 'ios' ? 'faceId' : 'fingerprint';
  const {biometricMethod = defaultMethod, biometricStatus} =
    parametersSchema.parse(device.parameters);
  const method = biometricMethod === 'none' ? null : biometricMethod;
  const isEnrolled = method !== null && biometricStatus === 'enrolled';

  return {
    getBiometricSupport: async () => {
      await device.beginCall('getBiometricSupport');
      return {method, isEnrolled};
    },
    authenticateOwner: async ({promptMessage, cancelLabel}) => {
      await device.beginCall('authenticateOwner');
      if (!isEnrolled) {
        return false;
      }
      const choice = await device.showPrompt({
        title: 'Biometric sensor',
        message: promptMessage,
        choices: ['Match', 'No Match', cancelLabel],
      });
      return choice === 'Match';
    },
    cancelAuthentication: () => device.beginCall('cancelAuthentication'),
  };
}
