import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {OverlayHost} from '@/components/common/OverlayHost';
import {LockedContent} from '@/components/lock/display/LockedContent';
import {LockedErrorBoundary} from '@/components/lock/display/LockedErrorBoundary';
import {useExitGuards} from '@/hooks/lock/useExitGuards';
import {useStores} from '@/hooks/useStores';
import {ColorSchemeContext, useTheme} from '@/hooks/useTheme';
import {useWakeLock} from '@/hooks/useWakeLock';

export function LockedScreen(): ReactNode {
  const {lockSessionStore} = useStores();
  const {colors} = useTheme();
  const {recordTouch} = lockSessionStore.getState();
  useExitGuards();
  useWakeLock('lock');

  /** Returns false, which leaves the touch to the view that it landed on. */
  function observeTouch(): boolean {
    recordTouch();
    return false;
  }

  return (
    <View
      testID="locked-screen"
      onStartShouldSetResponderCapture={observeTouch}
      onMoveShouldSetResponderCapture={observeTouch}
      onTouchEnd={recordTouch}
      style={{flex: 1, backgroundColor: colors.mediaBackground}}
    >
      <StatusBar style="light" hidden />
      <ColorSchemeContext value="dark">
        <LockedErrorBoundary>
          <OverlayHost>
            <LockedContent />
          </OverlayHost>
        </LockedErrorBoundary>
      </ColorSchemeContext>
    </View>
  );
}
