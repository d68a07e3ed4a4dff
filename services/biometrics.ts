export type BiometricMethod =
  'faceId' | 'touchId' | 'fingerprint' | 'face' | 'iris';

export type BiometricSupport = {
  /** Null if the device has no sensor. */
  method: BiometricMethod | null;
  /** False until the method is set up, and if the app may not use it. */
  isEnrolled: boolean;
};

export type BiometricPrompt = {promptMessage: string; cancelLabel: string};

export type Biometrics = {
  getBiometricSupport: () => Promise<BiometricSupport>;
  /**
   * Shows the system prompt, which never accepts the device's own passcode.
   * Resolves to false after a failure or a cancellation.
   */
  authenticateOwner: (prompt: BiometricPrompt) => Promise<boolean>;
  /** Closes the prompt on Android. iOS offers no way to. */
  cancelAuthentication: () => Promise<void>;
};
