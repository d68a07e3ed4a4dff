import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import {Platform} from 'react-native';

import type {HapticKind, Haptics} from '@/services/haptics';
import type {Logger} from '@/services/logger';

const ANDROID_HAPTICS: Record<HapticKind, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  longPress: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHaptics(logger: Logger): Haptics {
  return {
    playHaptic: kind => {
      const playback =
        Platform.OS === 'android'
          ? performAndroidHapticsAsync(ANDROID_HAPTICS[kind])
          : IOS_HAPTICS[kind]();
      playback.catch((error: unknown) =>
        logger.logError(`Failed to play haptic kind=${kind}`, error),
      );
    },
  };
}
