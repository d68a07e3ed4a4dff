import {type ReactNode, useState} from 'react';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {InfoPanel} from '@/components/info/InfoPanel';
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
      style={[
        {position: 'absolute', left: x, top: y, width, height},
        slideStyle,
      ]}
    >
      {(isOpen || isOnScreen) && (
        <InfoPanel asset={asset} placement={placement} onClose={onClose} />
      )}
    </Animated.View>
  );
}
