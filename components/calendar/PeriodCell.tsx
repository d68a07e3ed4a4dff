import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import {CoverImage} from '@/components/common/CoverImage';
import {getCoverPosition} from '@/components/common/coverPosition';
import {Skeleton} from '@/components/common/Skeleton';
import {PeekArea} from '@/components/peek/PeekArea';
import {PeekPressable} from '@/components/peek/PeekPressable';
import {type CalendarCell, hasCover} from '@/domain/calendar/calendarCells';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatCellCount} from '@/utils/calendarLabels';

type PeriodCellProps = {
  cell: CalendarCell;
  /** Names the period for screen readers and, by default, in the peek. */
  label: string;
  peekTitle?: string;
  isThumbnailSized?: boolean;
  onOpen: () => void;
  style: StyleProp<ViewStyle>;
  /** Drawn over the cover. */
  children: ReactNode;
};

/** A period's cover, or a grey or skeleton cell. It fills its parent. */
export function PeriodCell({
  cell,
  label,
  peekTitle = label,
  isThumbnailSized = false,
  onOpen,
  style,
  children,
}: PeriodCellProps): ReactNode {
  const {colors} = useTheme();
  const countLabel = formatCellCount(cell.assetCount, useLocale());
  const isLoading = cell.assetCount === null;
  const accessibilityLabel = `${label}, ${isLoading ? 'Loading' : countLabel}`;

  if (!hasCover(cell)) {
    return (
      <View
        accessible
        aria-label={accessibilityLabel}
        style={[
          styles.surface,
          !isLoading && {backgroundColor: colors.emptyCellBackground},
          style,
        ]}
      >
        {isLoading && <Skeleton style={StyleSheet.absoluteFill} />}
        {children}
      </View>
    );
  }

  const [coverAsset] = cell.newestAssets;
  const coverProps = {
    asset: coverAsset,
    contentPosition: getCoverPosition(coverAsset),
  };

  return (
    <PeekArea
      getTarget={() => ({
        assets: cell.newestAssets,
        title: peekTitle,
        subtitle: countLabel,
        onOpen,
      })}
      style={styles.area}
    >
      <PeekPressable
        aria-label={accessibilityLabel}
        onPress={() => onOpen()}
        style={[styles.surface, {backgroundColor: colors.sheetHandle}, style]}
      >
        {isThumbnailSized ? (
          <AssetImage {...coverProps} style={StyleSheet.absoluteFill} />
        ) : (
          <CoverImage {...coverProps} />
        )}
        {children}
      </PeekPressable>
    </PeekArea>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  surface: {flex: 1, overflow: 'hidden', borderCurve: 'continuous'},
});
