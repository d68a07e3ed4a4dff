import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {LockedDisplay} from '@/components/lock/display/LockedDisplay';
import {LockedErrorBoundary} from '@/components/lock/display/LockedErrorBoundary';
import {ScreenReaderControls} from '@/components/lock/display/ScreenReaderControls';
import {UnlockBadge} from '@/components/lock/display/UnlockBadge';
import {UnlockSheet} from '@/components/lock/passcode/UnlockSheet';
import {useUnlockGesture} from '@/hooks/lock/useUnlockGesture';

/**
 * The display and its unlock controls. The long-press is on an ancestor of the
 * pager, so a swipe or a pinch that starts in a corner still reaches the pager.
 */
export function LockedContent(): ReactNode {
  const {unlockGesture, unlockPress} = useUnlockGesture();

  return (
    <>
      <ScreenReaderControls />
      <GestureDetector gesture={unlockGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {/* This inner boundary keeps the unlock controls mounted. */}
          <LockedErrorBoundary>
            <LockedDisplay unlockGesture={unlockGesture} />
          </LockedErrorBoundary>
        </View>
      </GestureDetector>
      <UnlockBadge {...unlockPress} />
      <UnlockSheet />
    </>
  );
}
