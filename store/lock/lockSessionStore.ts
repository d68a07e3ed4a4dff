import {createStore, type StoreApi} from 'zustand/vanilla';

import type {AssetScope} from '@/domain/assetScope';
import {
  isLockedOut,
  type LockAction,
  type LockMode,
  type LockSession,
  reduceLockSession,
  UNLOCKED_SESSION,
} from '@/domain/lock/lockSession';
import {verifyPasscode} from '@/domain/lock/passcode';
import type {BiometricsStore} from '@/store/lock/biometricsStore';
import type {LockedAssetsStore} from '@/store/lock/lockedAssetsStore';
import type {LockSettingsStore} from '@/store/lock/lockSettingsStore';
import type {PasscodeStore} from '@/store/lock/passcodeStore';

/** Kept in memory only, so a cold restart ends the lock. */
export type LockSessionStore = StoreApi<{
  session: LockSession;
  /** The time of the last event. While locked, there is one every second. */
  timeMs: number;
  /** Does nothing without a passcode, or if `scope` is empty or not loaded. */
  startLock: (mode: LockMode, scope: AssetScope) => void;
  recordTouch: () => void;
  /** Opens the unlock sheet, and the biometric prompt if that is enabled. */
  requestUnlock: () => void;
  cancelUnlock: () => void;
  /** Synchronous, so attempts cannot overlap. Returns whether it unlocked. */
  submitPasscode: (passcode: string) => boolean;
  submitBiometrics: () => Promise<void>;
}>;

type LockSessionDependencies = {
  biometricsStore: BiometricsStore;
  lockedAssetsStore: LockedAssetsStore;
  lockSettingsStore: LockSettingsStore;
  passcodeStore: PasscodeStore;
};

const TICK_INTERVAL_MS = 1_000;
const UNLOCK_PROMPT = {
  promptMessage: 'Unlock Vitrine',
  cancelLabel: 'Use passcode',
};

export function createLockSessionStore({
  biometricsStore,
  lockedAssetsStore,
  lockSettingsStore,
  passcodeStore,
}: LockSessionDependencies): LockSessionStore {
  const {authenticateOwner, cancelAuthentication} = biometricsStore.getState();
  const {captureAssets, releaseAssets} = lockedAssetsStore.getState();

  return createStore((set, get) => {
    let tickTimeoutId: ReturnType<typeof setTimeout> | undefined;

    function dispatchAction(action: LockAction): void {
      const timeMs = Date.now();
      const previousSession = get().session;
      const session = reduceLockSession(previousSession, {...action, timeMs});
      set({session, timeMs});

      if (previousSession.isUnlockRequested && !session.isUnlockRequested) {
        cancelAuthentication();
      }
      clearTimeout(tickTimeoutId);
      if (session.mode === 'off') {
        releaseAssets();
        return;
      }
      // Counts from the last event, so that each timeout falls on a tick.
      tickTimeoutId = setTimeout(
        () => dispatchAction({type: 'clockTicked'}),
        TICK_INTERVAL_MS,
      );
    }

    function startLock(mode: LockMode, scope: AssetScope): void {
      const settings = lockSettingsStore.getState().values;
      const hasPasscode = passcodeStore.getState().passcodeHash !== null;
      if (get().session.mode !== 'off' || !hasPasscode) {
        return;
      }
      if (captureAssets(scope, settings.displayOrder)) {
        dispatchAction({
          type: 'started',
          mode,
          idleTimeoutMs: settings.idleSec * 1_000,
          schedule: settings.isScheduleEnabled ? settings.schedule : null,
        });
      }
    }

    function submitPasscode(passcode: string): boolean {
      const {passcodeHash} = passcodeStore.getState();
      const isCorrect = verifyPasscode(passcode, passcodeHash);
      dispatchAction({
        type: isCorrect ? 'passcodeAccepted' : 'passcodeRejected',
      });
      return get().session.mode === 'off';
    }

    async function submitBiometrics(): Promise<void> {
      const isAvailable =
        lockSettingsStore.getState().values.isBiometricsEnabled &&
        biometricsStore.getState().isEnrolled &&
        !isLockedOut(get().session, Date.now());
      if (isAvailable && (await authenticateOwner(UNLOCK_PROMPT))) {
        dispatchAction({type: 'biometricsAccepted'});
      }
    }

    return {
      session: UNLOCKED_SESSION,
      timeMs: 0,
      startLock,
      submitPasscode,
      submitBiometrics,
      recordTouch: () => dispatchAction({type: 'touched'}),
      requestUnlock: () => {
        dispatchAction({type: 'unlockRequested'});
        void submitBiometrics();
      },
      cancelUnlock: () => dispatchAction({type: 'unlockCancelled'}),
    };
  });
}
