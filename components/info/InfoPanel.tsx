import {compact} from 'es-toolkit/array';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/common/IconButton';
import {SheetHeader} from '@/components/common/SheetHeader';
import {InfoContent} from '@/components/info/InfoContent';
import {RADIUS, SCREEN_MARGIN} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {getDayKey} from '@/domain/dayKey';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {useScreenReaderFocus} from '@/hooks/useScreenReaderFocus';
import {useSheetDrag} from '@/hooks/useSheetDrag';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatDay, formatTime} from '@/utils/dateFormat';

type InfoPanelProps = {
  asset: Asset;
  /** `bottom` is a sheet with a handle; `side` is a panel at the right edge. */
  placement: 'bottom' | 'side';
  onClose: () => void;
};

/** Fills the frame that Preview gives it and applies its own safe-area insets. */
export function InfoPanel({
  asset,
  placement,
  onClose,
}: InfoPanelProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const {isNarrow} = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const titleRef = useScreenReaderFocus(placement);
  const isSheet = placement === 'bottom';
  const {dragGesture, dragOffset} = useSheetDrag(onClose);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.get()}],
  }));

  const regularDateStyle = isNarrow ? 'long' : 'full';
  const dateStyle = hasLargeText ? 'medium' : regularDateStyle;
  const time = formatTime(asset.timeMs, locale);
  const header = (
    <SheetHeader
      title={formatDay(getDayKey(asset.timeMs), dateStyle, locale)}
      titleRef={titleRef}
      subtitle={compact([time, asset.filename]).join(
        hasLargeText ? '\n' : ' · ',
      )}
      hasHandle={isSheet}
    >
      <IconButton
        label="Close info"
        icon={X}
        variant="card"
        onPress={onClose}
      />
    </SheetHeader>
  );

  return (
    <Animated.View
      role="region"
      aria-label="Info"
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        {backgroundColor: colors.sheetBackground, paddingRight: insets.right},
        isSheet
          ? [styles.sheet, {paddingLeft: insets.left}]
          : {paddingTop: insets.top},
        dragStyle,
      ]}
    >
      {isSheet ? (
        <GestureDetector gesture={dragGesture}>{header}</GestureDetector>
      ) : (
        header
      )}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN)},
        ]}
      >
        <InfoContent asset={asset} />
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1},
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: {gap: 10, paddingHorizontal: SCREEN_MARGIN},
});
