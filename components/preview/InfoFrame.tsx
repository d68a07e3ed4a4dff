import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {InfoPanel} from '@/components/info/InfoPanel';
import {RADIUS} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import type {InfoLayout} from '@/domain/preview/infoLayout';

type InfoFrameProps = {
  asset: Asset;
  layout: InfoLayout;
  isOpen: boolean;
  infoProgress: DerivedValue<number>;
  /** The panel also slides out as Preview closes. */
  openProgress: SharedValue<number>;
  onClose: () => void;
};

/** Slides the Info panel in, and mounts it only while it is on screen. */
export function InfoFrame({
  asset,
  layout: {placement, panelFrame},
  isOpen,
  infoProgress,
  openProgress,
  onClose,
}: InfoFrameProps): ReactNode {
  const {x, y, width, height} = panelFrame;
  const insets = useSafeAreaInsets();
  const [isOnScreen, setIsOnScreen] = useState(false);

  useAnimatedReaction(
    () => infoProgress.get() > 0,
    (hasProgress, hadProgress) => {
      if (hasProgress !== Boolean(hadProgress)) {
        scheduleOnRN(setIsOnScreen, hasProgress);
      }
    },
  );

  const slideStyle = useAnimatedStyle(() => {
    const hiddenFraction = 1 - infoProgress.get() * openProgress.get();
    return {
      transform: [
        {translateX: placement === 'side' ? hiddenFraction * width : 0},
        {translateY: placement === 'bottom' ? hiddenFraction * height : 0},
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[styles.frame, {left: x, top: y, width, height}, slideStyle]}
    >
      {(isOpen || isOnScreen) && (
        <SafeAreaInsetsContext value={{...insets, top: 0}}>
          <InfoPanel asset={asset} placement={placement} onClose={onClose} />
        </SafeAreaInsetsContext>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderTopLeftRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
});
