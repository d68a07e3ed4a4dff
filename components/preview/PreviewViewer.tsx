import {useIsFocused} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import {TouchBlocker} from '@/components/common/TouchBlocker';
import {AssetPager} from '@/components/pager/AssetPager';
import {InfoFrame} from '@/components/preview/InfoFrame';
import {PagerTransition} from '@/components/preview/PagerTransition';
import {
  type PreviewContent,
  PreviewControls,
} from '@/components/preview/PreviewControls';
import {getAssetAt} from '@/domain/assetList';
import {fitSize} from '@/domain/geometry';
import {getInfoLayout} from '@/domain/preview/infoLayout';
import {
  TRANSITION_TIMING,
  usePreviewTransition,
} from '@/hooks/preview/usePreviewTransition';
import {useVerticalSwipe} from '@/hooks/preview/useVerticalSwipe';
import {useFontScale} from '@/hooks/useFontScale';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useSystemBack} from '@/hooks/useSystemBack';
import {ColorSchemeContext} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type PreviewViewerProps = PreviewContent & {
  isInitiallyOpen: boolean;
  onClosed: () => void;
};

export function PreviewViewer({
  isInitiallyOpen,
  onClosed,
  ...content
}: PreviewViewerProps): ReactNode {
  const {assets, assetIndex, onIndexChange} = content;
  const asset = getAssetAt(assets, assetIndex);
  const isFocused = useIsFocused();
  const [isImmersive, setIsImmersive] = useState(false);
  const [isInfoOpen, setIsInfoOpen] = useState(false);

  const windowLayout = useWindowLayout();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const screen = useLayoutSize();
  const header = useLayoutSize();
  const footer = useLayoutSize();
  const {width, height} = screen.size ?? windowLayout;
  const infoLayout = getInfoLayout(
    {width, height},
    insets,
    windowLayout.isWide,
    fontScale,
  );
  const hasInfoSheet = infoLayout.placement === 'bottom';
  const isSheetOpen = isInfoOpen && hasInfoSheet;
  const pagerFrame =
    isInfoOpen && !hasInfoSheet
      ? infoLayout.pagerFrame
      : {x: 0, y: 0, width, height};

  function openInfo(): void {
    setIsInfoOpen(true);
    setIsImmersive(false);
  }

  function closeInfo(): void {
    setIsInfoOpen(false);
  }

  function toggleControls(): void {
    setIsImmersive(!isImmersive);
  }

  const pageOffset = useSharedValue(assetIndex);
  const infoProgress = useDerivedValue(() =>
    withTiming(Number(isInfoOpen), TRANSITION_TIMING),
  );
  const {phase, openProgress, thumbnailFrame, startOpening, startClosing} =
    usePreviewTransition(asset.id, isInitiallyOpen, onClosed);
  const {dragHandlers, dragOffset, isDragging} = useVerticalSwipe({
    isDismissible: !isSheetOpen,
    onSwipeUp: openInfo,
    onSwipeDown: isSheetOpen ? closeInfo : startClosing,
  });
  const isSettled = phase === 'open' && !isDragging;
  const isInfoCoveringControls = isInfoOpen && !infoLayout.hasRoomForControls;
  const hasControls = isSettled && !isImmersive && !isInfoCoveringControls;
  const closeTopLayer = isInfoOpen ? closeInfo : startClosing;

  useSystemBack(isFocused, closeTopLayer);

  return (
    <View
      onLayout={screen.onLayout}
      onAccessibilityEscape={closeTopLayer}
      style={styles.screen}
    >
      {isFocused && (
        <StatusBar style="light" hidden={isImmersive && isSettled} animated />
      )}
      <ColorSchemeContext value="dark">
        <PagerTransition
          pagerFrame={pagerFrame}
          contentSize={fitSize(asset, pagerFrame)}
          infoPagerFrame={hasInfoSheet ? infoLayout.pagerFrame : pagerFrame}
          infoProgress={infoProgress}
          thumbnailFrame={thumbnailFrame}
          openProgress={openProgress}
          dragOffset={dragOffset}
        >
          <AssetPager
            assets={assets}
            assetIndex={assetIndex}
            onIndexChange={onIndexChange}
            isActive={isFocused && phase !== 'closing'}
            hasControls={hasControls}
            controlInsets={{
              ...insets,
              top: header.size?.height ?? 0,
              bottom: footer.size?.height ?? 0,
            }}
            pageOffset={pageOffset}
            verticalDrag={dragHandlers}
            onTap={isInfoCoveringControls ? closeInfo : toggleControls}
            onReady={startOpening}
          />
        </PagerTransition>
        <PreviewControls
          {...content}
          isVisible={hasControls}
          width={pagerFrame.width}
          pageOffset={pageOffset}
          onBack={startClosing}
          onToggleInfo={isInfoOpen ? closeInfo : openInfo}
          onHeaderLayout={header.onLayout}
          onFooterLayout={footer.onLayout}
        />
      </ColorSchemeContext>
      <InfoFrame
        asset={asset}
        layout={infoLayout}
        isOpen={isInfoOpen}
        infoProgress={infoProgress}
        openProgress={openProgress}
        onClose={closeInfo}
      />
      {/* The key restarts the guard when Info opens or closes. */}
      <DoubleTapGuard key={String(isInfoOpen)} />
      {phase === 'closing' && <TouchBlocker />}
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
