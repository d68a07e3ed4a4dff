import {type ReactNode, useState} from 'react';
import {
  type AccessibilityActionEvent,
  FlatList,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedRef,
} from 'react-native-reanimated';

import {FilmstripCell} from '@/components/preview/FilmstripCell';
import {SPACING} from '@/constants/theme';
import {type AssetList, getAssetAt} from '@/domain/assetList';
import {clampNumber} from '@/domain/geometry';
import {CELL_STRIDE} from '@/domain/preview/filmstrip';
import {useFilmstripScrub} from '@/hooks/preview/useFilmstripScrub';
import {useServices} from '@/hooks/useServices';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type FilmstripProps = {
  assets: AssetList;
  assetIndex: number;
  positionLabel: string | undefined;
  width: number;
  pageOffset: SharedValue<number>;
  onIndexChange: (assetIndex: number) => void;
};

/** In multiples of the visible width. */
const RENDER_WINDOW_SIZE = 3;

/** The list only virtualizes: `stripOffset` sets its scroll position. */
export function Filmstrip({
  assets,
  assetIndex,
  positionLabel,
  width,
  pageOffset,
  onIndexChange,
}: FilmstripProps): ReactNode {
  const {haptics} = useServices();
  const {isShort} = useWindowLayout();
  const listRef = useAnimatedRef<FlatList<unknown>>();
  const [initialIndex] = useState(assetIndex);
  const edgePadding = (width - CELL_STRIDE) / 2;
  const sideCellCount = Math.ceil(edgePadding / CELL_STRIDE);

  function selectIndex(index: number): void {
    if (index !== assetIndex) {
      haptics.playHaptic('selection');
    }
    onIndexChange(index);
  }

  const {gesture, stripOffset} = useFilmstripScrub({
    assetIndex,
    assetCount: assets.length,
    width,
    pageOffset,
    onIndexChange: selectIndex,
  });

  useAnimatedReaction(
    () => stripOffset.get(),
    offset => scrollTo(listRef, offset * CELL_STRIDE, 0, false),
  );

  function restoreScrollOffset(): void {
    listRef.current?.scrollToOffset({
      offset: stripOffset.get() * CELL_STRIDE,
      animated: false,
    });
  }

  function stepIndex({nativeEvent}: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectIndex(clampNumber(assetIndex + step, 0, assets.length - 1));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="filmstrip"
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label="Filmstrip"
        aria-valuetext={positionLabel}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={stepIndex}
        style={[styles.container, isShort && styles.shortContainer]}
      >
        <FlatList
          ref={listRef}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          // Cells are drawn up to half a cell outside their layout.
          removeClippedSubviews={false}
          // Array-like: the list takes its length, and cells read by index.
          data={assets}
          keyExtractor={(_item, index) => getAssetAt(assets, index).id}
          renderItem={({index}) => (
            <FilmstripCell
              asset={getAssetAt(assets, index)}
              assetIndex={index}
              stripOffset={stripOffset}
            />
          )}
          getItemLayout={(_assets, index) => ({
            index,
            length: CELL_STRIDE,
            offset: edgePadding + index * CELL_STRIDE,
          })}
          initialScrollIndex={clampNumber(
            initialIndex - sideCellCount,
            0,
            assets.length - 1,
          )}
          initialNumToRender={2 * sideCellCount + 1}
          contentOffset={{x: initialIndex * CELL_STRIDE, y: 0}}
          windowSize={RENDER_WINDOW_SIZE}
          onContentSizeChange={restoreScrollOffset}
          contentContainerStyle={{paddingHorizontal: edgePadding}}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {paddingVertical: SPACING.md, pointerEvents: 'box-only'},
  shortContainer: {paddingVertical: SPACING.xs},
});
