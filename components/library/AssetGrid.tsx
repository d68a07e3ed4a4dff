import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useState} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';

import {DateIndex} from '@/components/library/DateIndex';
import {DayHeader} from '@/components/library/DayHeader';
import {
  DeferredRow,
  RowDeferralContext,
} from '@/components/library/DeferredRow';
import {SkeletonSection} from '@/components/library/GridSkeleton';
import {
  PinchableRow,
  PinchTransformContext,
} from '@/components/library/PinchableRow';
import {ThumbnailRow} from '@/components/library/ThumbnailRow';
import {GRID_GAP, SPACING} from '@/constants/theme';
import type {AssetScope} from '@/domain/assetScope';
import {getDayKey} from '@/domain/dayKey';
import {buildGridLayout, getRowAssets} from '@/domain/grid/gridLayout';
import {type GridRow, isHeaderRow} from '@/domain/grid/gridRows';
import {useDragSelection} from '@/hooks/library/useDragSelection';
import {useGridAnchor} from '@/hooks/library/useGridAnchor';
import {useGridColumns} from '@/hooks/library/useGridColumns';
import {useGridMetrics} from '@/hooks/library/useGridMetrics';
import {useGridPinch} from '@/hooks/library/useGridPinch';
import {useGridViewport} from '@/hooks/library/useGridViewport';
import {useOpenAsset} from '@/hooks/library/useOpenAsset';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {createDateIndexStore} from '@/store/dateIndexStore';
import type {SelectionStore} from '@/store/selectionStore';

type AssetGridProps = {
  /** Has at least one asset. */
  scope: AssetScope;
  selectionStore: SelectionStore;
  bottomInset: number;
};

const DRAW_DISTANCE = 300;
/** FlashList's own correction would compete with `useGridAnchor`. */
const NO_POSITION_CORRECTION = {disabled: true};

function getRowType(row: GridRow): string {
  return isHeaderRow(row) ? 'header' : 'thumbnails';
}

export function AssetGrid({
  scope,
  selectionStore,
  bottomInset,
}: AssetGridProps): ReactNode {
  // Not a prop: React's development build diffs a changed array prop in full.
  const {assets, loadStatus} = useScopeAssets(scope);
  const isLoading = loadStatus === 'loading';
  const {columnCount, cellSize} = useGridColumns();
  const {headerHeight, yearColumnWidth} = useGridMetrics();
  const layout = buildGridLayout(assets, {columnCount, cellSize, headerHeight});
  const [dateIndexStore] = useState(createDateIndexStore);
  const scrollOffset = useSharedValue(0);
  const bottomPadding = bottomInset + SPACING.sm;
  const {listRef, getViewport} = useGridViewport(layout, bottomPadding);
  const {
    rows,
    shouldDeferRows,
    reportLayoutCommit,
    anchorFirstRow,
    anchorPoint,
    jumpToSection,
  } = useGridAnchor(
    getViewport,
    layout,
    scope.kind === 'day' ? scope.dayKey : null,
  );
  const {containerRef, measureContainer, openAsset} = useOpenAsset(
    getViewport,
    scope,
  );
  const {pinchGesture, pinchTransform} = useGridPinch(
    scrollOffset,
    anchorPoint,
  );
  const dragGesture = useDragSelection(getViewport, layout, selectionStore);
  const gesture = useCompetingGestures(pinchGesture, dragGesture);

  function trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffset.set(event.nativeEvent.contentOffset.y);
    const anchor = anchorFirstRow();
    dateIndexStore
      .getState()
      .reportScroll(anchor && getDayKey(anchor.asset.timeMs));
  }

  function getRowKey(row: GridRow): string {
    return isHeaderRow(row) ? `day-${row.dayKey}` : assets[row].id;
  }

  function renderRow({item: row}: ListRenderItemInfo<GridRow>): ReactElement {
    return isHeaderRow(row) ? (
      <DeferredRow height={headerHeight}>
        <DayHeader
          dayKey={row.dayKey}
          assets={assets.slice(row.startIndex, row.endIndex)}
          selectionStore={selectionStore}
          isPartial={isLoading && row.endIndex === assets.length}
        />
      </DeferredRow>
    ) : (
      <DeferredRow height={cellSize.height + GRID_GAP}>
        <ThumbnailRow
          assets={getRowAssets(layout, row)}
          cellSize={cellSize}
          selectionStore={selectionStore}
          onOpen={openAsset}
        />
      </DeferredRow>
    );
  }

  return (
    <View style={styles.container}>
      <View
        ref={containerRef}
        onLayout={measureContainer}
        onTouchStart={() => dateIndexStore.getState().collapseIndex()}
        style={[styles.container, {marginLeft: yearColumnWidth}]}
      >
        <PinchTransformContext value={pinchTransform}>
          <RowDeferralContext value={shouldDeferRows}>
            <GestureDetector gesture={gesture}>
              <FlashList
                ref={listRef}
                testID="asset-grid"
                data={rows}
                renderItem={renderRow}
                keyExtractor={getRowKey}
                getItemType={getRowType}
                stickyHeaderIndices={layout.headerRowIndices}
                CellRendererComponent={PinchableRow}
                ListFooterComponent={isLoading ? SkeletonSection : null}
                drawDistance={DRAW_DISTANCE}
                maintainVisibleContentPosition={NO_POSITION_CORRECTION}
                showsVerticalScrollIndicator={false}
                contentContainerStyle={{paddingBottom: bottomPadding}}
                onScroll={trackScroll}
                onCommitLayoutEffect={reportLayoutCommit}
              />
            </GestureDetector>
          </RowDeferralContext>
        </PinchTransformContext>
      </View>
      <DateIndex
        sections={layout.sections}
        dateIndexStore={dateIndexStore}
        bottomInset={bottomInset}
        onJump={jumpToSection}
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
