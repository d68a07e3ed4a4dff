import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {type LayoutChangeEvent, StyleSheet} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import {IconButton} from '@/components/common/IconButton';
import {FadingControls} from '@/components/pager/FadingControls';
import {Filmstrip} from '@/components/preview/Filmstrip';
import {
  HEADER_BUTTON_DIAMETER,
  PreviewHeader,
} from '@/components/preview/PreviewHeader';
import {PreviewTitle} from '@/components/preview/PreviewTitle';
import {PreviewToolbar} from '@/components/preview/PreviewToolbar';
import type {Asset} from '@/domain/asset';
import type {AssetScope} from '@/domain/assetScope';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatNumber} from '@/utils/numberFormat';

export type PreviewContent = {
  scope: AssetScope;
  assets: readonly Asset[];
  assetIndex: number;
  /** False while `assets` is still loading, so that no total is shown. */
  isComplete: boolean;
  onIndexChange: (assetIndex: number) => void;
};

type PreviewControlsProps = PreviewContent & {
  isVisible: boolean;
  width: number;
  pageOffset: SharedValue<number>;
  onBack: () => void;
  onToggleInfo: () => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onFooterLayout: (event: LayoutChangeEvent) => void;
};

/** The bars above and below the pager. */
export function PreviewControls({
  scope,
  assets,
  assetIndex,
  isComplete,
  onIndexChange,
  isVisible,
  width,
  pageOffset,
  onBack,
  onToggleInfo,
  onHeaderLayout,
  onFooterLayout,
}: PreviewControlsProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const {isNarrow} = useWindowLayout();
  const asset = assets[assetIndex];
  const barStyle = {width, backgroundColor: colors.mediaOverlay};
  const positionLabel = isComplete
    ? `${formatNumber(assetIndex + 1, locale)} of ${formatNumber(assets.length, locale)}`
    : undefined;

  return (
    <>
      <FadingControls
        isVisible={isVisible}
        onLayout={onHeaderLayout}
        style={[styles.header, barStyle]}
      >
        <PreviewHeader onBack={onBack}>
          <PreviewTitle timeMs={asset.timeMs} positionLabel={positionLabel} />
          <IconButton
            label="Info"
            icon={Info}
            variant="overlay"
            diameter={HEADER_BUTTON_DIAMETER}
            onPress={onToggleInfo}
          />
        </PreviewHeader>
      </FadingControls>
      <FadingControls
        isVisible={isVisible}
        onLayout={onFooterLayout}
        style={[styles.footer, barStyle]}
      >
        {!isNarrow && (
          <Filmstrip
            // A list keeps its initial cells until it scrolls, also when it widens.
            key={width}
            assets={assets}
            assetIndex={assetIndex}
            positionLabel={positionLabel}
            width={width}
            pageOffset={pageOffset}
            onIndexChange={onIndexChange}
          />
        )}
        <PreviewToolbar scope={scope} asset={asset} />
      </FadingControls>
    </>
  );
}

const styles = StyleSheet.create({
  header: {position: 'absolute', top: 0, left: 0},
  footer: {position: 'absolute', bottom: 0, left: 0},
});
