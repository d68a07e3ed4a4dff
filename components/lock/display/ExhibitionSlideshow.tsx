import {type ReactNode, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {BlurredBackground} from '@/components/lock/display/BlurredBackground';
import {DisplayCaption} from '@/components/lock/display/DisplayCaption';
import {Slideshow} from '@/components/slideshow/Slideshow';
import {DURATION_MS} from '@/constants/theme';
import {createAssetList} from '@/domain/assetList';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useStores} from '@/hooks/useStores';
import {useTheme} from '@/hooks/useTheme';

/** Fades in over the pager, and out again once it stops playing. */
export function ExhibitionSlideshow({
  isPlaying,
}: {
  isPlaying: boolean;
}): ReactNode {
  const {lockedAssetsStore} = useStores();
  const {assets, assetIndex, setAssetIndex} = useStore(lockedAssetsStore);
  const {settings} = useLockSettings();
  const {colors} = useTheme();
  const [initialAssetIndex] = useState(assetIndex);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withTiming(isPlaying ? 1 : 0, {duration: DURATION_MS.medium}));
  }, [isPlaying, opacity]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        {backgroundColor: colors.mediaBackground},
        fadeStyle,
      ]}
    >
      <Slideshow
        assets={createAssetList(assets)}
        initialAssetIndex={initialAssetIndex}
        isPaused={!isPlaying}
        isMuted
        isLooping
        onAssetChange={(_asset, index) => setAssetIndex(index)}
        renderBackground={asset =>
          settings.backgroundKind === 'blurred' && (
            <BlurredBackground asset={asset} />
          )
        }
        renderOverlay={asset => <DisplayCaption asset={asset} />}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({layer: {pointerEvents: 'none'}});
