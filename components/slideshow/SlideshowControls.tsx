import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {Scrim} from '@/components/common/Scrim';
import {DURATION_MS, SPACING} from '@/constants/theme';
import {type AssetList, getAssetAt} from '@/domain/assetList';
import {getDayKey} from '@/domain/dayKey';
import {useFontScale} from '@/hooks/useFontScale';
import {useLocale} from '@/hooks/useLocale';
import {formatDay} from '@/utils/dateFormat';
import {formatPosition} from '@/utils/positionFormat';

const SCRIM_HEIGHT = 160;
const BUTTON_WIDTH = 120;
const LARGE_TEXT_BUTTON_WIDTH = 156;

type SlideshowControlsProps = {
  assets: AssetList;
  assetIndex: number;
  isPaused: boolean;
  onTogglePause: () => void;
  onClose: () => void;
};

export function SlideshowControls({
  assets,
  assetIndex,
  isPaused,
  onTogglePause,
  onClose,
}: SlideshowControlsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const locale = useLocale();
  const buttonStyle = {
    flex: 1,
    maxWidth: fontScale > 1 ? LARGE_TEXT_BUTTON_WIDTH : BUTTON_WIDTH,
  };

  return (
    <Animated.View
      entering={FadeIn.duration(DURATION_MS.short)}
      style={styles.controls}
    >
      <Scrim edge="top" height={insets.top + SCRIM_HEIGHT * fontScale} />
      <Scrim edge="bottom" height={insets.bottom + SCRIM_HEIGHT} />
      <View style={[styles.titles, {marginTop: insets.top}]}>
        <AppText variant="bodyStrong" color="textOnMedia" isCentered>
          {formatDay(
            getDayKey(getAssetAt(assets, assetIndex).timeMs),
            'long',
            locale,
          )}
        </AppText>
        <AppText variant="caption" color="textOnMedia" isCentered>
          {formatPosition(assetIndex, assets.length, locale)}
        </AppText>
      </View>
      <View style={[styles.buttons, {marginBottom: insets.bottom}]}>
        <Button
          label="Close"
          icon={X}
          variant="overlay"
          onPress={onClose}
          style={buttonStyle}
        />
        <Button
          label={isPaused ? 'Play' : 'Pause'}
          icon={isPaused ? Play : Pause}
          isIconFilled
          onPress={onTogglePause}
          style={buttonStyle}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  titles: {padding: SPACING.md, pointerEvents: 'none'},
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xl,
    pointerEvents: 'box-none',
  },
});
