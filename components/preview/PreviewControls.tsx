import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/common/IconButton';
import {Toolbar} from '@/components/common/Toolbar';
import {ToolbarLayoutContext} from '@/components/common/ToolbarButton';
import {FadingControls} from '@/components/pager/FadingControls';
import {Filmstrip} from '@/components/preview/Filmstrip';
import {PreviewActions} from '@/components/preview/PreviewActions';
import {
  HEADER_BUTTON_DIAMETER,
  PreviewHeader,
} from '@/components/preview/PreviewHeader';
import {PreviewTitle} from '@/components/preview/PreviewTitle';
import {type AssetList, getAssetAt} from '@/domain/assetList';
import type {AssetScope} from '@/domain/assetScope';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatPosition} from '@/utils/positionFormat';

export type PreviewContent = {
  scope: AssetScope;
  assets: AssetList;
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
  const {isNarrow, isShort, isWide} = useWindowLayout();
  const insets = useSafeAreaInsets();
  const hasActionsInHeader = isShort && isWide;
  const asset = getAssetAt(assets, assetIndex);
  const barStyle = {width, backgroundColor: colors.mediaOverlay};
  const positionLabel = isComplete
    ? formatPosition(assetIndex, assets.length, locale)
    : undefined;
  const actions = <PreviewActions scope={scope} asset={asset} />;

  return (
    <>
      <FadingControls
        isVisible={isVisible}
        onLayout={onHeaderLayout}
        style={[styles.header, barStyle]}
      >
        <PreviewHeader onBack={onBack}>
          <PreviewTitle
            timeMs={asset.timeMs}
            positionLabel={positionLabel}
            isCentered={!hasActionsInHeader}
          />
          {hasActionsInHeader && (
            <ToolbarLayoutContext value="iconOnly">
              {actions}
            </ToolbarLayoutContext>
          )}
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
        {hasActionsInHeader ? (
          <View style={{height: insets.bottom}} />
        ) : (
          <Toolbar isTransparent>{actions}</Toolbar>
        )}
      </FadingControls>
    </>
  );
}

const styles = StyleSheet.create({
  header: {position: 'absolute', top: 0, left: 0},
  footer: {position: 'absolute', bottom: 0, left: 0},
});
